//! Packs: what a setting, a craft, a vehicle or a creature contributes to a plot.

use std::collections::BTreeMap;

use crayonberry_types::Outfit;
use serde::Deserialize;

const DEFAULT_PACK_ID: &str = "default";

#[derive(Debug, Clone, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Pack {
    /// Comma-separated lemmas, asset ids and noun classes that select the pack, beside its id.
    words: String,
    /// The pack that supplies missing values. It is `default` when absent.
    extends: Option<String>,
    /// The ids of the pack and of its ancestors, nearest first.
    #[serde(skip)]
    pub lineage: Vec<String>,
    /// Flags that plots can test, such as `indoors`.
    pub properties: Vec<String>,
    pub outfit: Option<Outfit>,
    /// The id of the setting pack to use when the prompt names no place.
    pub home: Option<String>,
    /// Noun slots. A value lists alternatives such as `a tall tree@big-tree|a rock@boulder`.
    pub nouns: BTreeMap<String, String>,
    /// Phrase slots, with alternatives separated in the same way.
    pub phrases: BTreeMap<String, String>,
}

impl Pack {
    pub fn from_nouns(nouns: BTreeMap<String, String>) -> Self {
        Self {
            nouns,
            ..Self::default()
        }
    }
}

/// The packs of one file, with inheritance resolved.
#[derive(Debug, Default, Deserialize)]
#[serde(try_from = "BTreeMap<String, Pack>")]
pub struct PackTable {
    pub packs: BTreeMap<String, Pack>,
    pub default_pack: Pack,
    pack_ids_by_word: BTreeMap<String, String>,
}

impl PackTable {
    /// Returns the pack of the first of `keys` that has one.
    pub fn find(&self, keys: &[impl AsRef<str>]) -> Option<&Pack> {
        keys.iter()
            .find_map(|key| self.pack_ids_by_word.get(&key.as_ref().to_lowercase()))
            .and_then(|id| self.packs.get(id))
    }

    pub fn find_or_default(&self, keys: &[impl AsRef<str>]) -> &Pack {
        self.find(keys).unwrap_or(&self.default_pack)
    }
}

impl TryFrom<BTreeMap<String, Pack>> for PackTable {
    type Error = String;

    fn try_from(declared_packs: BTreeMap<String, Pack>) -> Result<Self, String> {
        let mut table = Self {
            default_pack: resolve_pack(DEFAULT_PACK_ID, &declared_packs)?,
            ..Self::default()
        };
        for (id, declared_pack) in &declared_packs {
            let pack = resolve_pack(id, &declared_packs)?;
            let unknown_noun =
                (pack.nouns.keys()).find(|slot| !table.default_pack.nouns.contains_key(*slot));
            let unknown_phrase =
                (pack.phrases.keys()).find(|slot| !table.default_pack.phrases.contains_key(*slot));
            if let Some(slot) = unknown_noun.or(unknown_phrase) {
                return Err(format!("slot `{slot}` of pack `{id}` has no default"));
            }
            for word in declared_pack
                .words
                .split(", ")
                .filter(|word| !word.is_empty())
                .chain([id.as_str()])
            {
                if let Some(other_id) = table.pack_ids_by_word.insert(word.to_owned(), id.clone()) {
                    return Err(format!(
                        "word `{word}` selects both `{id}` and `{other_id}`"
                    ));
                }
            }
            table.packs.insert(id.clone(), pack);
        }
        Ok(table)
    }
}

fn resolve_pack(id: &str, declared_packs: &BTreeMap<String, Pack>) -> Result<Pack, String> {
    let declared_pack = declared_packs
        .get(id)
        .ok_or_else(|| format!("pack `{id}` does not exist"))?;
    if id == DEFAULT_PACK_ID {
        return Ok(Pack {
            lineage: vec![id.to_owned()],
            ..declared_pack.clone()
        });
    }
    let parent_id = declared_pack.extends.as_deref().unwrap_or(DEFAULT_PACK_ID);
    let mut pack = resolve_pack(parent_id, declared_packs)?;
    pack.lineage.insert(0, id.to_owned());
    pack.properties.extend(declared_pack.properties.clone());
    pack.outfit = declared_pack.outfit.or(pack.outfit);
    pack.home = declared_pack.home.clone().or(pack.home);
    pack.nouns.extend(declared_pack.nouns.clone());
    pack.phrases.extend(declared_pack.phrases.clone());
    Ok(pack)
}
