//! Blends the traits of the breeds that a pet resembles.

use std::sync::LazyLock;

use super::appearance::{Build, Species};
use crate::artwork::Coat;
use crate::classifier::select_best;

/// The fur classes of the trait network, in its order.
const COATS: [Coat; 5] = [
    Coat::Smooth,
    Coat::Thick,
    Coat::Fluffy,
    Coat::Shaggy,
    Coat::Curly,
];
/// The likeness that is lost when the coat of a column is drawn as that of a row.
const COAT_LOSSES: [[f32; 5]; 5] = [
    [0.0, 0.3, 0.9, 1.2, 1.2],
    [0.4, 0.0, 0.5, 1.0, 1.1],
    [1.0, 0.4, 0.0, 0.6, 0.8],
    [1.4, 1.1, 0.7, 0.0, 0.5],
    [1.5, 1.4, 1.1, 0.7, 0.0],
];
/// Added to each breed's probability, so that the weights never sum to zero.
const MINIMUM_PROBABILITY: f32 = 1e-4;
/// The factor on the vote of a breed whose coat is not the selected one.
const OTHER_COAT_WEIGHT: f32 = 0.25;
/// A dog whose nose lies farther than this from its eyes, in eye distances, has no flat muzzle.
const MAXIMUM_FLAT_MUZZLE_REACH: f64 = 0.68;
/// The factor on the vote of a breed whose muzzle contradicts the measured one.
const CONTRADICTED_WEIGHT: f32 = 0.04;
const FEATURE_PROBABILITY: f32 = 0.45;
/// A young pet has at most these sizes, and eyes of at least this size.
const YOUNG_BODY_SIZE: f64 = 0.82;
const YOUNG_LEG_LENGTH: f64 = 0.75;
const YOUNG_MUZZLE_LENGTH: f64 = 1.0;
const YOUNG_EYE_SIZE: f64 = 1.08;

/// The file is part of the binary, so a syntax error is a defect of the build, and panics.
static BREEDS: LazyLock<Vec<Breed>> = LazyLock::new(|| {
    let lines = include_str!("../../artwork/breeds.txt").lines();
    lines
        .filter(|line| !line.starts_with('#'))
        .map(|line| parse_breed(line).expect("each line of breeds.txt has 15 valid columns"))
        .collect()
});

pub struct Breed {
    pub species: Species,
    pub build: Build,
}

pub fn list_breeds() -> &'static [Breed] {
    &BREEDS
}

fn parse_breed(line: &'static str) -> Option<Breed> {
    let mut columns = line.split_whitespace().skip(1);
    Some(Breed {
        species: match columns.next()? {
            "cat" => Species::Cat,
            "dog" => Species::Dog,
            _ => return None,
        },
        build: Build {
            skull: columns.next()?,
            muzzle: columns.next()?,
            hanging_ears: columns.next()?,
            upright_ears: columns.next()?,
            tail: columns.next()?,
            coat: match columns.next()? {
                "smooth" => Coat::Smooth,
                "thick" => Coat::Thick,
                "fluffy" => Coat::Fluffy,
                "shaggy" => Coat::Shaggy,
                "curly" => Coat::Curly,
                _ => return None,
            },
            body_size: columns.next()?.parse().ok()?,
            girth: columns.next()?.parse().ok()?,
            leg_length: columns.next()?.parse().ok()?,
            muzzle_length: columns.next()?.parse().ok()?,
            eye_size: columns.next()?.parse().ok()?,
            feature: columns.nth(1)?,
        },
    })
}

/// Returns the coat with the least expected loss, given the probability of each of `COATS`.
pub fn select_coat(species: Species, probabilities: [f32; 5]) -> Coat {
    let candidates = (COATS.into_iter().zip(COAT_LOSSES))
        .filter(|(coat, _)| species == Species::Dog || matches!(coat, Coat::Smooth | Coat::Fluffy))
        .map(|(coat, losses)| {
            let terms = losses.into_iter().zip(probabilities);
            (
                coat,
                terms.map(|(loss, probability)| -loss * probability).sum(),
            )
        });
    select_best(candidates).unwrap_or(Coat::Smooth)
}

/// Returns the traits that the breeds of `species` vote for, each breed with its probability.
/// `muzzle_reach` is the distance of the nose from the eyes, in eye distances, when they show.
pub fn blend_breeds(
    species: Species,
    probabilities: &[f32],
    coat: Coat,
    muzzle_reach: Option<f64>,
) -> Build {
    let has_long_muzzle = muzzle_reach.is_some_and(|reach| reach > MAXIMUM_FLAT_MUZZLE_REACH);
    let can_have_beard = matches!(coat, Coat::Shaggy | Coat::Curly);
    let voters: Vec<(&Build, f32)> = (BREEDS.iter().zip(probabilities))
        .filter(|(breed, _)| {
            breed.species == species && (can_have_beard || !breed.build.is_bearded())
        })
        .map(|(Breed { build, .. }, probability)| {
            // The square keeps unlikely breeds from averaging a dachshund's legs away.
            let mut weight = (probability + MINIMUM_PROBABILITY).powi(2);
            if has_long_muzzle && build.muzzle == "muzzle.flat" {
                weight *= CONTRADICTED_WEIGHT;
            }
            if build.coat != coat {
                weight *= OTHER_COAT_WEIGHT;
            }
            (build, weight)
        })
        .collect();
    let total: f32 = voters.iter().map(|(_, weight)| weight).sum();
    let average = |get_value: fn(&Build) -> f64| -> f64 {
        let terms = voters.iter();
        terms
            .map(|(build, weight)| get_value(build) * f64::from(weight / total))
            .sum()
    };
    // A skull is drawn to fit its muzzle.
    let muzzle = count_votes(&voters, |build| build.muzzle);
    let mut muzzle_voters = voters.clone();
    muzzle_voters.retain(|(build, _)| build.muzzle == muzzle);
    Build {
        skull: count_votes(&muzzle_voters, |build| build.skull),
        muzzle,
        hanging_ears: count_votes(&voters, |build| build.hanging_ears),
        upright_ears: count_votes(&voters, |build| build.upright_ears),
        tail: count_votes(&voters, |build| build.tail),
        feature: select_feature(probabilities),
        coat,
        body_size: average(|build| build.body_size),
        girth: average(|build| build.girth),
        leg_length: average(|build| build.leg_length),
        muzzle_length: average(|build| build.muzzle_length),
        eye_size: average(|build| build.eye_size),
    }
}

/// Returns the build of a puppy or a kitten that will grow into `adult`.
pub fn derive_young_build(adult: Build) -> Build {
    let (skull, muzzle) = match adult.is_bearded() {
        true => ("skull.mop", "muzzle.button"),
        false => (adult.skull, adult.muzzle),
    };
    Build {
        skull,
        muzzle,
        body_size: adult.body_size.min(YOUNG_BODY_SIZE),
        leg_length: adult.leg_length.min(YOUNG_LEG_LENGTH),
        muzzle_length: adult.muzzle_length.min(YOUNG_MUZZLE_LENGTH),
        eye_size: adult.eye_size.max(YOUNG_EYE_SIZE),
        ..adult
    }
}

/// Returns the feature of the breeds that together are clearly likeliest, because a wrong one, such
/// as a sphynx's wrinkles, spoils a page.
fn select_feature(probabilities: &[f32]) -> &'static str {
    let mut features = BREEDS.iter().map(|breed| breed.build.feature);
    let feature = features.find(|&feature| {
        let supporters =
            (BREEDS.iter().zip(probabilities)).filter(|(breed, _)| breed.build.feature == feature);
        supporters.map(|(_, probability)| probability).sum::<f32>() > FEATURE_PROBABILITY
    });
    feature.unwrap_or_default()
}

/// Returns the name with the largest total weight among `voters`.
fn count_votes(voters: &[(&Build, f32)], get_name: fn(&Build) -> &'static str) -> &'static str {
    let totals = voters.iter().map(|(candidate, _)| {
        let name = get_name(candidate);
        let supporters = voters.iter().filter(|(build, _)| get_name(build) == name);
        (name, supporters.map(|(_, weight)| weight).sum())
    });
    select_best(totals).unwrap_or_default()
}
