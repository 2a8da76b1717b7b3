//! Decides what kind of subject a photo shows. Each network errs on the others' subjects, so the
//! order and the thresholds here weigh them against each other. A pet that is drawn as a person is
//! a small fault, and a person who is drawn as an animal is a grave one.

mod backdrop;
mod faces;
mod figurines;
mod objects;
mod pets;

use std::cell::OnceCell;

use self::backdrop::is_photographed;
use self::faces::{LIKELY_FACE_SCORE, Verdict, judge_faces};
use self::figurines::are_figurines;
use self::objects::{MainObject, is_bare_view};
use self::pets::{PetCandidates, has_photographed_pet};
use crate::detector::DetectedBoxes;
use crate::drawing::{Sheet, detect_sheet};
use crate::layout_network::LayoutMaps;
use crate::object::{analyze_companion_toy, analyze_figurine};
use crate::people::{self, Face};
use crate::pet::PetDetection;
use crate::photo::Photo;
use crate::subject::Subject;

/// From this score a face outweighs any object, unless the classifier rejects it.
const CERTAIN_FACE_SCORE: f32 = 0.72;
/// A face below this share of the photo counts only when it is certain.
const TINY_FACE_SHARE: f64 = 0.06;

/// What stands beside people.
pub enum Companion {
    Pets(PetDetection),
    Toy(Box<dyn Subject>),
}

/// A subject that was found, before its analysis.
pub enum Detection {
    People {
        faces: Vec<Face>,
        companion: Option<Companion>,
    },
    Pets(PetDetection),
    /// A toy, a vehicle or a large animal, which needs no further analysis.
    Object(Box<dyn Subject>),
    Drawing(Box<Sheet>),
    /// The maps of the whole photo, when detection needed them.
    Scene(Option<LayoutMaps>),
}

pub fn detect_subject(photo: &Photo) -> Detection {
    let boxes = DetectedBoxes::new(photo);
    let mut faces = people::detect_faces(photo);
    let maps = OnceCell::new();
    let run_layout = || LayoutMaps::from_photo(photo);
    // A plain wall passes for paper. A drawn face fools the face detector, but has paper in it.
    let sheet = detect_sheet(photo).filter(|sheet| {
        let is_real =
            |face: &Face| face.score > CERTAIN_FACE_SCORE && !sheet.shows_paper(face.bounds);
        !has_photographed_pet(&boxes) && !faces.iter().any(is_real)
    });
    let sheet = sheet.filter(|sheet| {
        (sheet.is_line_drawing || sheet.is_colored_drawing)
            && !is_photographed(photo, sheet, maps.get_or_init(run_layout))
    });
    let sheet = match sheet {
        Some(sheet) if sheet.is_line_drawing => return Detection::Drawing(Box::new(sheet)),
        sheet => sheet,
    };
    let has_certain_face = faces.iter().any(|face| face.score > CERTAIN_FACE_SCORE);
    let minimum_height = photo.get_bounds().size().max_side() * TINY_FACE_SHARE;
    faces.retain(|face| has_certain_face || face.bounds.height() > minimum_height);
    let pets = PetCandidates::new(photo, &boxes);
    faces.retain(|face| !pets.explains_face(photo, face));
    if sheet.is_none()
        && !pets.has_clear_pet()
        && are_figurines(photo, &boxes, &faces)
        && let Some(toy) = (faces.first()).and_then(|face| analyze_figurine(photo, face.bounds))
    {
        return Detection::Object(toy);
    }
    let verdict = judge_faces(photo, &faces);
    if verdict == Verdict::Rejected {
        faces.clear();
    }
    let has_likely_face = faces.iter().any(|face| face.score > LIKELY_FACE_SCORE);
    if let Some(sheet) = sheet.filter(|_| !has_likely_face) {
        return Detection::Drawing(Box::new(sheet));
    }
    let has_people =
        verdict == Verdict::Confirmed || verdict == Verdict::Uncertain && has_certain_face;
    if has_people && !pets.dominates_faces(&faces) {
        let find_toy = || analyze_companion_toy(photo, pets.find_companion_toy(&faces)?);
        let companion = (pets.sight_companions(photo, &faces).map(Companion::Pets))
            .or_else(|| find_toy().map(Companion::Toy));
        return Detection::People { faces, companion };
    }
    if faces.is_empty()
        && !pets.has_clear_pet()
        && is_bare_view(photo, &boxes, maps.get_or_init(run_layout))
    {
        return Detection::Scene(maps.into_inner());
    }
    let object = OnceCell::new();
    let find_object = || MainObject::new(photo, &boxes);
    let is_overruled = |object: &MainObject| {
        object.is_likely_plush_toy() || !pets.has_clear_pet() && object.may_be_person()
    };
    if (pets.has_indisputable_pet() || !is_overruled(object.get_or_init(find_object)))
        && let Some(pets) = pets.sight_live_pets(photo)
    {
        return Detection::Pets(pets);
    }
    let object = object.into_inner().unwrap_or_else(find_object);
    match object.may_be_person() || !faces.is_empty() && !object.is_certain() {
        true => Detection::People {
            faces,
            companion: None,
        },
        false => object.into_detection(photo, maps.into_inner().unwrap_or_else(run_layout)),
    }
}

/// Detects the subject of a photo that the parent says shows a pet.
pub fn detect_pet(photo: &Photo) -> Detection {
    let pets = PetCandidates::new(photo, &DetectedBoxes::new(photo));
    Detection::Pets(pets.sight_likeliest_pets(photo))
}

/// Detects the subject of a photo that the parent says shows a toy.
pub fn detect_toy(photo: &Photo) -> Detection {
    MainObject::new(photo, &DetectedBoxes::new(photo)).into_toy_detection(photo)
}
