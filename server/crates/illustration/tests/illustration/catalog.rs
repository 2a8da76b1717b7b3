//! The ids that stories and learning pages rely on.

use crayonberry_illustration::{
    IllustrationError, draw_asset, draw_background_sample, has_asset, is_rideable, list_asset_ids,
};
use crayonberry_types::DetailLevel;
use strum::VariantArray;

const BACKGROUND_IDS: &str = "meadow forest enchanted-forest jungle savanna desert beach ocean underwater pond \
    mountains snow volcano cave sky space moon farm garden park playground town castle castle-hall campsite \
    candy-land construction-site stage sports-field bedroom kitchen living-room bathroom classroom shop clinic \
    library museum aquarium workshop zoo fair airport train-station ice-rink swimming-pool nursery salon cafe \
    hall attic harbor";

pub const CREATURE_IDS: &str = "bear panda bunny cat dog fox wolf lion tiger mouse monkey pig elephant koala frog \
    penguin owl dragon dinosaur unicorn robot monster alien ghost fairy mermaid horse donkey zebra cow ox bison goat \
    ewe ram deer llama leopard poodle hamster guinea-pig rat chipmunk raccoon red-panda skunk badger sloth otter \
    beaver hippopotamus rhinoceros gorilla orangutan kangaroo mole meerkat platypus capybara yeti troll";

const VEHICLE_IDS: &str = "pirate-ship sailboat rowboat submarine rocket-ship hot-air-balloon airplane car bus \
    train fire-engine tractor digger magic-carpet sled bicycle kick-scooter skateboard garbage-truck";

const OTHER_SET_PIECE_IDS: &str = "treehouse cottage castle-tower lighthouse barn windmill igloo camping-tent \
    market-stall bridge cave-entrance signpost well treasure-chest sandcastle snowman campfire slide swing bed \
    table sofa bookshelf oven bathtub potty crib dentist-chair cardboard-box blanket picnic-blanket door fence \
    bush big-tree boulder puddle ladder octopus";

#[test]
fn every_background_draws() {
    for id in BACKGROUND_IDS.split_whitespace() {
        assert!(draw_background_sample(id).is_some(), "{id}");
    }
}

#[test]
fn every_creature_and_set_piece_exists() {
    for id in [CREATURE_IDS, VEHICLE_IDS, OTHER_SET_PIECE_IDS]
        .into_iter()
        .flat_map(str::split_whitespace)
    {
        assert!(has_asset(id), "{id}");
    }
}

#[test]
fn every_vehicle_can_be_ridden() {
    for id in VEHICLE_IDS.split_whitespace() {
        assert!(is_rideable(id), "{id}");
    }
}

#[test]
fn every_asset_has_an_area_at_every_level() {
    for id in list_asset_ids() {
        for &level in DetailLevel::VARIANTS {
            assert!(
                draw_asset(id, level).unwrap().bounds().area() > 0.0,
                "{id} at {level}"
            );
        }
    }
}

#[test]
fn an_unknown_asset_is_named_in_the_error() {
    let error = draw_asset("jabberwock", DetailLevel::Simple).unwrap_err();
    assert_eq!(error, IllustrationError::UnknownAsset("jabberwock".into()));
}
