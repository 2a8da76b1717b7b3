//! Blends the traits of the breeds that a pet resembles.

use std::sync::LazyLock;

use super::appearance::{Build, Species};
use crate::artwork::Coat;
use crate::classifier::select_best;

/// The classifier takes many two-colored cats for ragdolls, whose coat is long.
const MINIMUM_SMOOTH_CAT_SHARE: f64 = 0.38;
/// Drawing a furry dog smooth loses more likeness than the reverse.
const MINIMUM_SMOOTH_DOG_SHARE: f64 = 0.55;
/// A dog whose nose lies farther than this from its eyes, in eye distances, has no flat muzzle.
const MAXIMUM_FLAT_MUZZLE_REACH: f64 = 0.68;
/// The factor on the vote of a breed whose muzzle contradicts the measured one.
const CONTRADICTED_WEIGHT: f32 = 0.03;

/// The file is part of the binary, so a syntax error is a defect of the build, and panics.
static BREEDS: LazyLock<Vec<Breed>> = LazyLock::new(|| {
    let lines = include_str!("../../artwork/breeds.txt").lines();
    lines
        .filter(|line| !line.starts_with('#'))
        .map(|line| parse_breed(line).expect("each line of breeds.txt has 13 valid columns"))
        .collect()
});

pub struct Breed {
    pub species: Species,
    pub build: Build,
}

#[cfg(test)]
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
                "fluffy" => Coat::Fluffy,
                "shaggy" => Coat::Shaggy,
                "curly" => Coat::Curly,
                _ => return None,
            },
            body_size: columns.next()?.parse().ok()?,
            girth: columns.next()?.parse().ok()?,
            leg_length: columns.next()?.parse().ok()?,
            muzzle_length: columns.next()?.parse().ok()?,
            upright_ear_share: columns.next()?.parse().ok()?,
        },
    })
}

/// Returns the traits that the breeds of `species` vote for, each breed with its probability.
/// `muzzle_reach` is the distance of the nose from the eyes, in eye distances.
pub fn blend_breeds(species: Species, probabilities: &[f32], muzzle_reach: f64) -> Build {
    let voters: Vec<(&Build, f32)> = (BREEDS.iter().zip(probabilities))
        .filter(|(breed, _)| breed.species == species)
        .map(|(breed, probability)| {
            let is_contradicted =
                breed.build.muzzle == "muzzle.flat" && muzzle_reach > MAXIMUM_FLAT_MUZZLE_REACH;
            let weight = if is_contradicted {
                CONTRADICTED_WEIGHT
            } else {
                1.0
            };
            (&breed.build, probability * weight + f32::EPSILON)
        })
        .collect();
    let total: f32 = voters.iter().map(|(_, weight)| weight).sum();
    let average = |get_value: fn(&Build) -> f64| -> f64 {
        let terms = voters.iter();
        terms
            .map(|(build, weight)| get_value(build) * f64::from(weight / total))
            .sum()
    };
    // The long coats split their votes, so they first vote together against the smooth one.
    let minimum_smooth_share = if species == Species::Cat {
        MINIMUM_SMOOTH_CAT_SHARE
    } else {
        MINIMUM_SMOOTH_DOG_SHARE
    };
    let is_smooth = average(|build| f64::from(build.coat == Coat::Smooth)) > minimum_smooth_share;
    let majority: Vec<(&Build, f32)> = (voters.iter().copied())
        .filter(|(build, _)| (build.coat == Coat::Smooth) == is_smooth)
        .collect();
    Build {
        skull: count_votes(&majority, |build| build.skull).unwrap_or_default(),
        muzzle: count_votes(&majority, |build| build.muzzle).unwrap_or_default(),
        hanging_ears: count_votes(&majority, |build| build.hanging_ears).unwrap_or_default(),
        upright_ears: count_votes(&majority, |build| build.upright_ears).unwrap_or_default(),
        tail: count_votes(&majority, |build| build.tail).unwrap_or_default(),
        coat: count_votes(&majority, |build| build.coat).unwrap_or(Coat::Smooth),
        body_size: average(|build| build.body_size),
        girth: average(|build| build.girth),
        leg_length: average(|build| build.leg_length),
        muzzle_length: average(|build| build.muzzle_length),
        upright_ear_share: average(|build| build.upright_ear_share),
    }
}

/// Returns the trait with the largest total weight among `voters`.
fn count_votes<T: PartialEq>(voters: &[(&Build, f32)], get_trait: fn(&Build) -> T) -> Option<T> {
    select_best(voters.iter().map(|(candidate, _)| {
        let supporters =
            (voters.iter()).filter(|(build, _)| get_trait(build) == get_trait(candidate));
        (
            get_trait(candidate),
            supporters.map(|(_, weight)| weight).sum(),
        )
    }))
}
