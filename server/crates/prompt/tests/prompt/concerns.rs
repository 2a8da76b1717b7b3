use crayonberry_prompt::{ClauseKind, ConcernKind};
use strum::VariantArray;

use crate::support::parse_text;

fn get_example_prompt(kind: ConcernKind) -> &'static str {
    match kind {
        ConcernKind::FirstDay => "Zadie is nervous about starting big school",
        ConcernKind::Dentist => "Mia has to see the dentist",
        ConcernKind::Doctor => "Marlow needs a flu shot",
        ConcernKind::Hospital => "Hal is having an operation on his ears",
        ConcernKind::NewBaby => "Rumi is going to be a big brother",
        ConcernKind::Moving => "we are moving to Chicago",
        ConcernKind::TwoHomes => "Mummy and Daddy are getting divorced",
        ConcernKind::Sharing => "she hates sharing her crayons",
        ConcernKind::Dark => "Ayo wakes up with nightmares",
        ConcernKind::Bereavement => "Grandma passed away",
        ConcernKind::Potty => "learning to use the potty",
        ConcernKind::Shyness => "Mia is too shy to say hello",
        ConcernKind::Pacifier => "saying goodbye to the dummy",
        ConcernKind::Swimming => "Mia starts swimming lessons",
        ConcernKind::Haircut => "getting his first haircut",
        ConcernKind::Anger => "Cal has tantrums at the shop",
        ConcernKind::PickyEating => "he won't eat vegetables",
        ConcernKind::Separation => "Tove cries at daycare drop off",
        ConcernKind::Teasing => "other kids are mean to Juniper",
        ConcernKind::Glasses => "Saskia has to get glasses",
        ConcernKind::Bedtime => "Ivo won't stay in bed",
        ConcernKind::Losing => "Cal gets upset when he loses a game",
        ConcernKind::Siblings => "Mia and her brother keep arguing",
        ConcernKind::Sleepover => "Lior's first sleepover",
        ConcernKind::Toothbrushing => "Inka doesn't like brushing her teeth",
        ConcernKind::Tidying => "he never tidies his room",
        ConcernKind::Honesty => "Lux keeps telling fibs",
        ConcernKind::Flying => "first time on an airplane",
        ConcernKind::Fear => "Bastian is terrified of thunderstorms",
    }
}

#[test]
fn every_concern_is_recognized() {
    for &kind in ConcernKind::VARIANTS {
        let prompt = get_example_prompt(kind);
        assert_eq!(
            parse_text(prompt).concern.map(|concern| concern.kind),
            Some(kind),
            "{prompt}"
        );
    }
}

#[test]
fn the_fear_of_a_fictional_character_is_a_plot() {
    assert_eq!(
        parse_text("a ghost who is scared of the dark").concern,
        None
    );
}

#[test]
fn a_flat_battery_is_no_bereavement() {
    assert_eq!(parse_text("the robot's battery died").concern, None);
}

#[test]
fn a_bereavement_names_who_died() {
    let parsed = parse_text("Mia and Dad are sad because our cat Smudge died");
    let deceased_index = parsed.concern.unwrap().cast_index.unwrap();
    assert_eq!(parsed.cast[deceased_index].name.as_deref(), Some("Smudge"));
}

#[test]
fn a_complaint_about_the_child_is_not_quoted() {
    let parsed = parse_text("Mia won't share and is being selfish");
    assert_eq!(parsed.clauses[1].kind, ClauseKind::Background);
}

#[test]
fn a_fear_without_a_subject_is_the_childs() {
    let parsed = parse_text("scared of thunder");
    assert_eq!(parsed.clauses[0].kind, ClauseKind::Fear);
    assert_eq!(parsed.clauses[0].cast_indexes, [0]);
}

#[test]
fn the_parents_own_life_is_not_quoted() {
    assert_eq!(
        parse_text("we're expecting twins").clauses[0].kind,
        ClauseKind::Background
    );
}

#[test]
fn a_friend_who_moves_is_whom_the_concern_is_about() {
    for prompt in [
        "her best friend Ada is moving away",
        "her best friend is moving away",
        "Mia's best friend Ada is moving to Canada",
        "Mia is sad because her friend Sam moved away",
    ] {
        let concern = parse_text(prompt).concern.unwrap();
        assert_eq!(concern.cast_index, Some(1), "{prompt}");
    }
}

#[test]
fn a_friend_who_stays_is_not_the_one_who_moves() {
    let parsed = parse_text("we are moving house and Mia is sad about leaving her best friend Lou");
    assert_eq!(parsed.concern.unwrap().cast_index, None);
}

#[test]
fn a_grown_ups_trouble_is_not_the_childs_concern() {
    for prompt in [
        "Granny is in hospital",
        "Grandpa needs new glasses",
        "Nana moves to a new flat",
    ] {
        assert_eq!(parse_text(prompt).concern, None, "{prompt}");
    }
}

#[test]
fn a_fantasy_without_a_worry_is_no_concern() {
    assert_eq!(
        parse_text("Mia learns to swim with a mermaid").concern,
        None
    );
}

#[test]
fn a_fictional_character_has_a_concern_of_its_own() {
    let parsed = parse_text("a crocodile who won't brush his teeth");
    let concern = parsed.fictional_concern.unwrap();
    assert_eq!(
        (concern.kind, concern.cast_index),
        (ConcernKind::Toothbrushing, Some(1))
    );
}

#[test]
fn the_reason_for_an_exclusion_is_no_concern() {
    let parsed = parse_text("baking with Grandma, don't mention Grandad, he passed away");
    assert_eq!(parsed.concern, None);
}

#[test]
fn feeling_left_out_by_twins_is_about_a_new_baby() {
    let parsed = parse_text("twins arriving in June and Mia feels left out");
    assert_eq!(parsed.concern.unwrap().kind, ConcernKind::NewBaby);
}

#[test]
fn a_concern_is_recognized_without_its_usual_words() {
    let parsed = parse_text("Mia whispers and hangs back whenever other children come over");
    assert_eq!(parsed.concern.unwrap().kind, ConcernKind::Shyness);
}
