//! The first and last pages of a book whose hero is a saved character.

use serde::Deserialize;

use super::{Passage, PremiseKind};

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Portraits {
    /// Premises whose plots already end with the hero at home.
    pub premises_without_coda: Vec<PremiseKind>,
    pub pet: Vec<Portrait>,
    pub toy: Vec<Portrait>,
    pub drawing: Vec<Portrait>,
    pub grownup: Vec<Portrait>,
    pub child: Vec<Portrait>,
    /// For a toy or a drawing that the plot itself brings to life.
    pub lifeless: Vec<Portrait>,
    /// For a hero of any kind who helps the child with a concern.
    pub helper: Vec<Portrait>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Portrait {
    pub introduction: Passage,
    pub coda: Option<Passage>,
}

impl Portraits {
    pub fn assign_passage_ids(&mut self) {
        let groups = [
            ("pet", &mut self.pet),
            ("toy", &mut self.toy),
            ("drawing", &mut self.drawing),
            ("grownup", &mut self.grownup),
            ("child", &mut self.child),
            ("lifeless", &mut self.lifeless),
            ("helper", &mut self.helper),
        ];
        for (name, portraits) in groups {
            for (portrait, number) in portraits.iter_mut().zip(1..) {
                portrait.introduction.id = format!("portrait/{name}-{number}/1");
                if let Some(coda) = &mut portrait.coda {
                    coda.id = format!("portrait/{name}-{number}/2");
                }
            }
        }
    }

    pub fn list_passages(&self) -> impl Iterator<Item = &Passage> {
        let groups = [
            &self.pet,
            &self.toy,
            &self.drawing,
            &self.grownup,
            &self.child,
            &self.lifeless,
            &self.helper,
        ];
        (groups.into_iter().flatten())
            .flat_map(|portrait| portrait.coda.iter().chain([&portrait.introduction]))
    }
}
