//! Invents scenes like those of a story: the outfits, companions and props suit the background.

use std::sync::LazyLock;

use crayonberry_illustration::get_asset_tags;
use crayonberry_types::{
    Actor, AgeGroup, Appearance, Expression, Figure, HairStyle, Layout, Outfit, Pose, Scene,
    SceneProp, Weather,
};
use rand::seq::{IndexedRandom, SliceRandom};
use rand::{RngExt, SeedableRng};
use rand_chacha::ChaCha8Rng;
use serde::Deserialize;
use strum::VariantArray;

#[derive(Deserialize)]
#[serde(rename_all = "kebab-case")]
struct Setting {
    backgrounds: Vec<String>,
    /// Replaces the background of a sleeping scene.
    sleeping_background: Option<String>,
    outfits: Vec<Outfit>,
    companions: Vec<String>,
    vehicles: Vec<String>,
    landmarks: Vec<String>,
    props: Vec<String>,
}

#[derive(Deserialize)]
struct Settings {
    settings: Vec<Setting>,
}

static SETTINGS: LazyLock<Settings> = LazyLock::new(|| {
    toml::from_str(include_str!("settings.toml")).expect("settings.toml is valid")
});

const LAYOUT_WEIGHTS: [(Layout, u8); 6] = [
    (Layout::Wide, 10),
    (Layout::CloseUp, 3),
    (Layout::Riding, 3),
    (Layout::Sleeping, 1),
    (Layout::Hugging, 1),
    (Layout::Gathering, 2),
];

/// In child heights.
const MAX_PORTABLE_SIZE: f64 = 0.45;
const LIVELY_EXPRESSIONS: [Expression; 4] = [
    Expression::Happy,
    Expression::Laughing,
    Expression::Surprised,
    Expression::Determined,
];

fn choose<T: Clone>(items: &[T], random: &mut ChaCha8Rng) -> T {
    items[random.random_range(0..items.len())].clone()
}

pub fn create_random_scene(seed: u64) -> Scene {
    let random = &mut ChaCha8Rng::seed_from_u64(seed);
    let setting = SETTINGS
        .settings
        .choose_weighted(random, |setting| setting.backgrounds.len())
        .expect("there are settings");
    let layout = LAYOUT_WEIGHTS
        .choose_weighted(random, |(_, weight)| *weight)
        .expect("the weights are positive")
        .0;
    let outfit = choose(&setting.outfits, random);

    let min_companion_count = usize::from(matches!(layout, Layout::Hugging | Layout::Gathering));
    let companion_count = choose(&[0, 1, 1, 1, 1, 2, 2, 3], random).max(min_companion_count);
    let mut companion_ids = setting.companions.clone();
    companion_ids.shuffle(random);
    let mut figures = vec![create_person(AgeGroup::Child, random)];
    figures.extend(companion_ids.into_iter().take(companion_count).map(|id| {
        match random.random_bool(0.25) {
            true => create_person(choose(AgeGroup::VARIANTS, random), random),
            false => Figure::Asset { id },
        }
    }));
    let mut actors: Vec<Actor> = figures
        .into_iter()
        .map(|figure| create_actor(figure, outfit, layout, random))
        .collect();

    let mut prop_ids = setting.props.clone();
    prop_ids.shuffle(random);
    if actors[0].pose == Pose::Holding || random.random_bool(0.15) {
        actors[0].held_prop_id = prop_ids.extract_if(.., |id| is_portable(id)).next();
    }
    let mut props = Vec::new();
    if layout == Layout::Riding {
        props.push(create_prop(choose(&setting.vehicles, random), 1));
    } else if layout == Layout::Wide && random.random_bool(0.55) {
        props.push(create_prop(choose(&setting.landmarks, random), 1));
    }
    let prop_count = choose(&[0, 1, 1, 2], random);
    props.extend(prop_ids.into_iter().take(prop_count).map(|id| {
        let count = if is_portable(&id) && random.random_bool(0.2) {
            3
        } else {
            1
        };
        create_prop(id, count)
    }));

    Scene {
        background_id: setting
            .sleeping_background
            .clone()
            .filter(|_| layout == Layout::Sleeping)
            .unwrap_or_else(|| choose(&setting.backgrounds, random)),
        layout,
        is_night: layout == Layout::Sleeping || random.random_bool(0.12),
        weather: if random.random_bool(0.15) {
            choose(Weather::VARIANTS, random)
        } else {
            Weather::Clear
        },
        actors,
        props,
        excluded_asset_ids: Vec::new(),
    }
}

fn is_portable(asset_id: &str) -> bool {
    get_asset_tags(asset_id).is_some_and(|tags| tags.size <= MAX_PORTABLE_SIZE)
}

fn create_person(age_group: AgeGroup, random: &mut ChaCha8Rng) -> Figure {
    let appearance = Appearance {
        hair_style: choose(HairStyle::VARIANTS, random),
        has_glasses: random.random_bool(0.2),
        uses_wheelchair: age_group != AgeGroup::Baby && random.random_bool(0.07),
    };
    Figure::Person {
        age_group,
        appearance,
    }
}

fn create_actor(figure: Figure, outfit: Outfit, layout: Layout, random: &mut ChaCha8Rng) -> Actor {
    let is_dressed = matches!(figure, Figure::Person { .. }) || random.random_bool(0.25);
    let pose = match choose(Pose::VARIANTS, random) {
        Pose::Flying
            if !matches!(
                outfit,
                Outfit::Superhero | Outfit::Spacesuit | Outfit::Diver
            ) =>
        {
            Pose::Standing
        }
        pose => pose,
    };
    let expression = match layout {
        Layout::Sleeping => Expression::Sleepy,
        Layout::Hugging => Expression::Laughing,
        _ if !matches!(
            pose,
            Pose::Standing | Pose::Sitting | Pose::Thinking | Pose::Holding
        ) =>
        {
            choose(&LIVELY_EXPRESSIONS, random)
        }
        _ => choose(Expression::VARIANTS, random),
    };
    Actor {
        figure,
        outfit: if is_dressed { outfit } else { Outfit::Everyday },
        pose,
        expression,
        ..Actor::default()
    }
}

fn create_prop(asset_id: String, count: u8) -> SceneProp {
    SceneProp {
        asset_id,
        count,
        ..SceneProp::default()
    }
}
