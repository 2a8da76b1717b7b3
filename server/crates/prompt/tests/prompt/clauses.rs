use crayonberry_prompt::{ClauseKind, Tense};

use crate::support::{parse_text, realize_clauses, retell_prompt};

#[test]
fn a_present_clause_is_told_in_the_past() {
    assert_eq!(
        retell_prompt("Mia flies a kite and loses her shoe"),
        ["Mia flew a kite", "Mia lost her shoe"]
    );
}

#[test]
fn events_keep_their_order() {
    assert_eq!(
        retell_prompt("First Mia finds a key, then she opens a door, and finally she meets a fox"),
        ["Mia found a key", "Mia opened a door", "Mia met the fox"]
    );
}

#[test]
fn a_relative_clause_has_its_own_subject() {
    assert_eq!(
        retell_prompt("Mia meets a dragon who can't fly"),
        ["Mia met the dragon", "the dragon could not fly"]
    );
}

#[test]
fn the_main_verb_after_a_relative_clause_keeps_its_subject() {
    assert_eq!(
        retell_prompt("a knight who is afraid of horses rides a snail"),
        [
            "the knight was afraid of horses",
            "the knight rode the snail"
        ]
    );
}

#[test]
fn a_pronoun_is_replaced_by_its_antecedent() {
    assert_eq!(
        retell_prompt("Mia has a hat and a seagull steals it"),
        ["Mia had a hat", "the seagull stole the hat"]
    );
}

#[test]
fn an_embedded_clause_follows_the_tense() {
    assert_eq!(
        retell_prompt("Mia thinks the moon is cheese"),
        ["Mia thought the moon was cheese"]
    );
}

#[test]
fn an_imperative_belongs_to_the_hero() {
    assert_eq!(
        retell_prompt("Bake a giant cake"),
        ["Mia baked a giant cake"]
    );
}

#[test]
fn a_missing_article_is_added() {
    assert_eq!(
        retell_prompt("pirate looking for map"),
        ["the pirate looked for a map"]
    );
}

#[test]
fn a_wrong_article_is_corrected() {
    assert_eq!(retell_prompt("Mia eats a apple"), ["Mia ate an apple"]);
}

#[test]
fn typos_and_homophones_are_corrected() {
    assert_eq!(
        retell_prompt("mia goes too the zoo and meats a girafe"),
        ["Mia went to the zoo", "Mia met the giraffe"]
    );
}

#[test]
fn an_emoji_is_its_noun() {
    assert_eq!(
        retell_prompt("a 🐸 who lives in a 🏰"),
        ["the frog lived in a castle"]
    );
}

#[test]
fn chatter_is_not_quoted() {
    assert_eq!(
        retell_prompt("Hi! Can you write a story where Mia climbs a tree? Thanks so much x"),
        ["Mia climbed a tree"]
    );
}

#[test]
fn a_trademark_is_replaced() {
    assert_eq!(
        retell_prompt("Spiderman teaches Mia to climb"),
        ["the superhero taught Mia to climb"]
    );
}

#[test]
fn a_joint_subject_takes_a_plural_verb() {
    let parsed = parse_text("Mia and Leo were building a raft");
    assert_eq!(
        realize_clauses(&parsed, Tense::Present),
        ["Mia and Leo build a raft"]
    );
}

#[test]
fn a_clause_is_classified_by_its_predicate() {
    for (prompt, expected_kind) in [
        ("an owl bakes a pie", ClauseKind::Event),
        ("an owl who wants to swim", ClauseKind::Goal),
        ("an owl who cannot sleep", ClauseKind::Lack),
        ("an owl who is scared of mice", ClauseKind::Fear),
        ("an owl who loves jam", ClauseKind::Liking),
        ("an owl who lives in a barn", ClauseKind::State),
    ] {
        assert_eq!(
            parse_text(prompt).clauses[0].kind,
            expected_kind,
            "{prompt}"
        );
    }
}

#[test]
fn the_action_is_the_innermost_verb() {
    assert_eq!(
        parse_text("a penguin wants to learn to fly").clauses[0].action,
        "fly"
    );
}

#[test]
fn the_main_setting_is_where_things_happen() {
    let parsed = parse_text("Mia opens a bakery on the moon");
    assert_eq!(parsed.settings[0].background_id, "moon");
}

#[test]
fn a_setting_under_the_sea_is_underwater() {
    assert_eq!(
        parse_text("a party under the sea").settings[0].background_id,
        "underwater"
    );
}

#[test]
fn an_ordinal_stays_inside_its_noun_phrase() {
    assert_eq!(
        retell_prompt("Mia goes to her first dance recital"),
        ["Mia went to her first dance recital"]
    );
}

#[test]
fn the_pronoun_one_starts_a_clause() {
    assert_eq!(
        retell_prompt("Nana makes pancakes and one rolls away"),
        ["Nana made pancakes", "one of the pancakes rolled away"]
    );
}

#[test]
fn whose_makes_the_possession_the_subject() {
    assert_eq!(
        retell_prompt("a wizard whose spells always go wrong"),
        ["the wizard's spells always went wrong"]
    );
}

#[test]
fn a_plural_owner_needs_no_apostrophe() {
    assert_eq!(
        retell_prompt("Mia follows the neighbors cat"),
        ["Mia followed the neighbor's cat"]
    );
}

#[test]
fn a_missing_double_letter_is_the_likeliest_typo() {
    assert_eq!(retell_prompt("Mia plays socer"), ["Mia played soccer"]);
}

#[test]
fn the_reason_for_an_exclusion_is_not_a_clause() {
    assert_eq!(
        retell_prompt("dinosaurs playing soccer, no t-rex he's scared of them"),
        ["the dinosaurs played soccer"]
    );
}

#[test]
fn a_word_that_is_also_a_noun_can_be_a_second_verb() {
    assert_eq!(
        retell_prompt("Mia builds a rocket and flies to Mars"),
        ["Mia built a rocket", "Mia flew to Mars"]
    );
}

#[test]
fn a_word_that_is_also_a_verb_can_continue_a_list() {
    assert_eq!(
        retell_prompt("Mia loves cars and trains"),
        ["Mia loved cars and trains"]
    );
}

#[test]
fn a_passive_with_an_agent_becomes_active() {
    assert_eq!(
        retell_prompt("Mia is chased by a goose"),
        ["the goose chased Mia"]
    );
}

#[test]
fn a_perfect_becomes_a_simple_tense() {
    assert_eq!(
        retell_prompt("a fairy who has lost her wings"),
        ["the fairy lost her wings"]
    );
}

#[test]
fn an_opening_phrase_moves_behind_the_verb() {
    assert_eq!(
        retell_prompt("At night the toys dance"),
        ["the toys danced at night"]
    );
}

#[test]
fn a_question_is_what_the_child_wonders() {
    assert_eq!(
        retell_prompt("where does the sun go at night"),
        ["Mia wondered where the sun went at night"]
    );
}

#[test]
fn a_relative_clause_of_a_wish_states_no_fact() {
    assert_eq!(
        retell_prompt("Mia wants a friend who likes trains"),
        ["Mia wanted a friend who liked trains"]
    );
}

#[test]
fn a_name_after_called_is_no_object() {
    assert_eq!(
        retell_prompt("a dog called Max digs a hole"),
        ["Max dug a hole"]
    );
}

#[test]
fn a_clause_that_the_grammar_covers_is_well_formed() {
    assert!(parse_text("Mia gives the fox a hat").clauses[0].is_well_formed);
}

#[test]
fn a_clause_without_its_object_is_not_well_formed() {
    assert!(!parse_text("a dragon borrows").clauses[0].is_well_formed);
}

#[test]
fn a_clause_with_an_unresolved_pronoun_is_not_well_formed() {
    assert!(!parse_text("Mia paints it").clauses[0].is_well_formed);
}

#[test]
fn family_news_is_background() {
    let parsed = parse_text("we just got back from the seaside and she loves crabs");
    assert_eq!(parsed.clauses[0].kind, ClauseKind::Background);
}

#[test]
fn an_emoji_with_a_needless_variation_selector_is_its_noun() {
    assert_eq!(retell_prompt("Mia flies a 🪁\u{FE0F}"), ["Mia flew a kite"]);
}

#[test]
fn an_echo_joins_the_previous_subject() {
    for echo in ["and so does Mia", "and Mia does too", "and Mia too"] {
        assert_eq!(
            retell_prompt(&format!("Biscuit jumps in a puddle {echo}")),
            ["Biscuit and Mia jumped in a puddle"],
            "{echo}"
        );
    }
}

#[test]
fn taking_someone_to_bed_is_told_as_putting_them_to_bed() {
    assert_eq!(
        retell_prompt("Daddy takes Mia to bed"),
        ["Daddy put Mia to bed"]
    );
}

#[test]
fn a_clause_with_a_double_meaning_is_dropped() {
    for prompt in [
        "the cat does Mia",
        "the cat wants to do Mia",
        "the pirate takes Mia",
        "Mia sleeps with Daddy",
    ] {
        assert!(retell_prompt(prompt).is_empty(), "{prompt}");
    }
}

#[test]
fn taking_two_people_camping_is_one_clause() {
    assert_eq!(
        retell_prompt("Nana takes Mia and her brother Kenji camping"),
        ["Nana took Mia and Kenji camping"]
    );
}

#[test]
fn hiding_when_there_is_thunder_is_a_fear() {
    let parsed = parse_text("Biscuit hides under the bed when there's thunder");
    assert_eq!(parsed.clauses[1].kind, ClauseKind::Fear);
}

#[test]
fn a_comparative_is_no_character() {
    assert_eq!(
        parse_text("Mia knits a scarf that gets longer and longer")
            .cast
            .len(),
        1
    );
}

#[test]
fn a_compound_noun_can_be_an_owner() {
    assert_eq!(
        retell_prompt("Mia finds the lighthouse keeper's hat"),
        ["Mia found the lighthouse keeper's hat"]
    );
}

#[test]
fn a_second_subject_with_a_gerund_starts_a_clause() {
    assert_eq!(
        retell_prompt("Mia going to the zoo and the monkey taking a hat"),
        ["Mia went to the zoo", "the monkey took a hat"]
    );
}

#[test]
fn them_after_a_single_thing_is_that_thing() {
    assert_eq!(
        retell_prompt("Grandma and Mia bake 🍪 but a goat eats them")[1],
        "the goat ate the cookie"
    );
}

#[test]
fn an_unspecified_thing_to_fix_is_not_quoted() {
    assert!(!parse_text("Mia wants to fix something for real").clauses[0].is_well_formed);
}

#[test]
fn what_the_class_is_studying_is_background() {
    let parsed = parse_text("Mia's class is doing rainforests. She meets a sloth");
    let kinds: Vec<ClauseKind> = parsed.clauses.iter().map(|clause| clause.kind).collect();
    assert_eq!(kinds, [ClauseKind::Background, ClauseKind::Event]);
}

#[test]
fn an_apostrophe_in_a_plural_makes_no_owner() {
    assert_eq!(
        retell_prompt("Mia eats all the banana's"),
        ["Mia ate all the bananas"]
    );
}

#[test]
fn a_cub_is_of_the_species_before_it() {
    let parsed = parse_text("Mia meets a fox cub");
    assert_eq!(parsed.cast[1].species.as_ref().unwrap().lemma, "fox");
}
