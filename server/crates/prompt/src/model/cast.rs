use crayonberry_types::{Feature, Figure, Outfit, Pronouns};
use serde::Serialize;

use super::Noun;

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Serialize)]
pub enum CastKind {
    #[default]
    Person,
    Animal,
    /// A fantasy being, a robot or an invented creature.
    Creature,
    Toy,
    Drawing,
    /// A thing that acts in the story: the sun that oversleeps.
    Object,
}

#[derive(Debug, Default, Clone, PartialEq, Serialize)]
pub struct CastMember {
    /// "Mia", "Biscuit", "Nana", "Uncle Rafe". Absent for "a dragon" and "his sister".
    pub name: Option<String>,
    pub kind: CastKind,
    /// What it is, with the parent's adjectives: "friendly dragon". Plural for a group.
    pub species: Option<Noun>,
    /// What it is to its owner: "little sister", "imaginary friend", "dog", "teddy".
    pub relation: Option<String>,
    /// The cast member whose relative, pet or toy it is.
    pub owner_index: Option<usize>,
    /// A job or a costume: "superhero" in "superhero grandma".
    pub role: Option<Noun>,
    /// Predicative adjectives: "nice" in "a shark who is nice".
    pub traits: Vec<String>,
    /// From the profile, or from a gendered word of the prompt. Never from a name.
    pub pronouns: Option<Pronouns>,
    /// This is the child whom the book is for.
    pub is_child: bool,
    /// The prompt refers to it. Only the hero can be in the cast without that.
    pub is_in_prompt: bool,
    pub character_id: Option<String>,
    pub figure: Figure,
    pub outfit: Option<Outfit>,
    /// From its note or the prompt: "a unicorn with wings".
    pub features: Vec<Feature>,
}

impl CastMember {
    pub fn is_plural(&self) -> bool {
        self.name.is_none() && self.species.as_ref().is_some_and(|noun| noun.is_plural)
    }

    /// The form for every mention after the first: "Mia", "the dragon", "Mia's sister".
    pub fn format_reference(&self, cast: &[CastMember]) -> String {
        if let Some(name) = &self.name {
            return name.clone();
        }
        let owner = self.owner_index.and_then(|index| cast.get(index));
        let owner_name = owner.and_then(|owner| {
            let species = owner.species.as_ref().filter(|species| !species.is_plural);
            owner.name.clone().or(species.map(Noun::format_definite))
        });
        match (&self.species, owner_name) {
            (Some(species), Some(owner_name)) => format!("{owner_name}'s {}", species.get_head()),
            (Some(species), None) => species.format_definite(),
            (None, _) => "a friend".to_owned(),
        }
    }
}
