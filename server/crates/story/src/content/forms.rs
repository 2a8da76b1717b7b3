//! Checks that every `{slot.form}` of the content names a form that exists.

use std::collections::HashSet;

use super::{Content, ContentFiles, LONG_FORM_SUFFIX, create_error, list_files};
use crate::{StoryError, entity::Entity};

pub(super) fn validate_forms(content: &Content) -> Result<(), StoryError> {
    let known_forms = list_content_forms(content);
    for path in list_files("") {
        let file = ContentFiles::get(&path).ok_or_else(|| create_error(&path, "file not found"))?;
        if let Some(form) = find_unknown_form(&String::from_utf8_lossy(&file.data), &known_forms) {
            return Err(create_error(&path, format!("unknown form `{form}`")));
        }
    }
    Ok(())
}

/// Returns the forms that the creature packs and the profiles define.
fn list_content_forms(content: &Content) -> HashSet<&str> {
    let pack_forms = content
        .creatures
        .default_pack
        .phrases
        .keys()
        .map(String::as_str);
    pack_forms.chain(content.profiles.list_forms()).collect()
}

fn find_unknown_form<'s>(source: &'s str, content_forms: &HashSet<&str>) -> Option<&'s str> {
    let entity = Entity::from_notation("thing");
    let is_known = |form: &&str| {
        content_forms.contains(form.trim_end_matches(LONG_FORM_SUFFIX))
            || entity.format(form).is_some()
    };
    (source.lines().filter(|line| !line.starts_with('#')))
        .flat_map(|line| line.split('{').skip(1))
        .filter_map(|rest| Some(rest.split_once('}')?.0))
        // An inline table of TOML has spaces, and an agreement has a colon.
        .filter(|slot| !slot.contains([' ', ':']))
        .filter_map(|slot| Some(slot.split_once('.')?.1))
        .find(|form| !is_known(form))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::content::get_content;

    #[test]
    fn first_unknown_form_is_found() {
        let forms = list_content_forms(get_content().unwrap());
        let source = "{Lead.name} {pal.sound} {goal.look_long} {goal.nmae}";
        assert_eq!(find_unknown_form(source, &forms), Some("nmae"));
    }
}
