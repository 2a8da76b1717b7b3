//! Runs the analysis stages in order.

use kurbo::{Point, Rect};

use super::boundaries::{Boundary, trace_boundaries};
use super::clothes::{complete_torso, paint_garment_pieces, paint_sleeves};
use super::crop::{Crop, choose_crop, compute_mean_size, compute_search_area};
use super::figure::Figure;
use super::hair::Hair;
use super::hands::{find_hands, open_finger_roots, paint_hand};
use super::head::{Ear, build_feature_zone, paint_ears, paint_face};
use super::owners::{Claim, assign_owners};
use super::regions::{Part, Region, RegionMap};
use crate::people::models::hands::Hand;
use crate::people::models::parts::{Class, PartMaps, PartPrediction, fit_window, predict_parts};
use crate::people::models::pose::Pose;
use crate::raster::{ColorImage, Mask, Plane};
use crate::{Photo, photo::Window};

const SEARCH_WINDOW_SIDE: usize = 224;
const WINDOW_SIDE: usize = 560;
/// The parts network was trained on faces of about 20 to 75 input pixels.
const SEARCH_FACE_PIXELS: f64 = 26.0;
const BODY_FACE_PIXELS: f64 = 50.0;
const HEAD_INPUT_SIDE: usize = 160;
/// The side of a head's own network input, in face sizes.
const HEAD_EXTENT: f64 = 2.3;
const MAXIMUM_HEAD_PASS_COUNT: usize = 6;
/// On a page that spans more face sizes than this, fingers would be too thin to color.
const MAXIMUM_FINGER_EXTENT: f64 = 7.0;
/// The color gradient, in CIELAB units per pixel, that counts as half an edge.
const EDGE_GRADIENT: f32 = 4.0;

/// One drawn person. Positions are in the portrait's window.
pub struct Person {
    pub figure: Figure,
    pub hair: Hair,
    pub ears: Vec<Ear>,
}

/// The people of a photo as regions and curves.
pub struct Portrait {
    pub window: Window,
    pub people: Vec<Person>,
    pub regions: RegionMap,
    pub outlines: Vec<Vec<Point>>,
    pub boundaries: Vec<Boundary>,
    /// The mean face size in window pixels.
    pub face_size: f64,
}

/// `poses` has one element for each of `figures`. All positions are in photo pixels.
pub fn build_portrait(
    photo: &Photo,
    figures: &[Figure],
    poses: &[Option<Pose>],
    bystander_faces: &[Point],
) -> Portrait {
    let size = compute_mean_size(figures);
    let segment = |window: &Window, predictions: &[PartPrediction]| {
        Segmentation::new(photo, window, predictions, figures, poses, bystander_faces)
    };

    let search_area = compute_search_area(figures).intersect(photo.get_bounds());
    let search_side =
        (search_area.size().max_side() / size * SEARCH_FACE_PIXELS).clamp(96.0, 320.0);
    let mut predictions = vec![predict_parts(photo, fit_window(search_area, search_side))];
    let search_window = Window::from_bounds(search_area, SEARCH_WINDOW_SIDE);
    let search = segment(&search_window, &predictions);
    let Crop { bounds, is_bust } =
        choose_crop(&search.figures, &search.owners.map(|owner| owner.is_some()));
    let bounds = search_window
        .to_photo
        .transform_rect_bbox(bounds)
        .intersect(search_area);

    predictions.extend(predict_details(photo, figures, bounds));
    let window = Window::from_bounds(bounds, WINDOW_SIDE);
    let segmentation = segment(&window, &predictions);
    let has_room_for_fingers = bounds.size().max_side() < MAXIMUM_FINGER_EXTENT * size;
    let hands = if has_room_for_fingers {
        find_hands(photo, figures, bounds)
    } else {
        Vec::new()
    };
    let hands: Vec<Hand> = hands
        .iter()
        .map(|hand| hand.apply_transform(window.to_photo.inverse()))
        .collect();
    segmentation.into_portrait(window, is_bust, &hands)
}

fn predict_details(photo: &Photo, figures: &[Figure], bounds: Rect) -> Vec<PartPrediction> {
    let size = compute_mean_size(figures);
    let body_side = (bounds.size().max_side() / size * BODY_FACE_PIXELS).clamp(128.0, 384.0);
    let mut windows = vec![fit_window(bounds, body_side).mirror()];
    windows.extend(figures.iter().take(MAXIMUM_HEAD_PASS_COUNT).map(|figure| {
        let center = figure.face.to_image * (figure.face.get_head_center() + (0.0, 0.15));
        Window::from_square(
            center,
            HEAD_EXTENT * figure.get_size(),
            figure.face.get_roll(),
            HEAD_INPUT_SIDE,
        )
    }));
    windows
        .into_iter()
        .map(|window| predict_parts(photo, window))
        .collect()
}

/// The per-pixel evidence in one window.
struct Segmentation {
    figures: Vec<Figure>,
    lab: ColorImage,
    maps: PartMaps,
    /// The strength of color edges and predicted boundaries together, from 0 to 1.
    edges: Plane,
    owners: Plane<Option<u8>>,
}

impl Segmentation {
    fn new(
        photo: &Photo,
        window: &Window,
        predictions: &[PartPrediction],
        figures: &[Figure],
        poses: &[Option<Pose>],
        bystander_faces: &[Point],
    ) -> Self {
        let figures: Vec<Figure> = figures
            .iter()
            .map(|figure| figure.to_window(window))
            .collect();
        let lab = photo.sample(window).to_lab();
        let maps = PartMaps::from_predictions(predictions, window);
        let gradient = lab
            .blur((0.02 * compute_mean_size(&figures)).max(0.8) as f32)
            .compute_gradient_magnitude();
        let edges = gradient.zip_map(&maps.boundary, |gradient, boundary| {
            0.5 * gradient / (gradient + EDGE_GRADIENT) + 0.5 * boundary
        });
        let claims: Vec<Claim> = figures
            .iter()
            .zip(poses)
            .map(|(figure, pose)| Claim {
                figure,
                pose_mask: pose.as_ref().map(|pose| pose.project_mask(window)),
            })
            .collect();
        let bystander_faces =
            crate::curve::transform_points(window.to_photo.inverse(), bystander_faces);
        let owners = assign_owners(&claims, &maps, &edges, &bystander_faces);
        Self {
            figures,
            lab,
            maps,
            edges,
            owners,
        }
    }

    fn into_portrait(self, window: Window, is_bust: bool, hands: &[Hand]) -> Portrait {
        let face_size = compute_mean_size(&self.figures);
        let classes = self.maps.classify_pixels();
        let skin = classes.map(|class| matches!(class, Class::Skin | Class::Face));
        let mut regions = self.label_regions(&classes);
        for (figure, person) in self.figures.iter().zip(0..) {
            paint_face(&mut regions, person, figure);
        }
        regions = clean_regions(&regions, face_size);
        for (figure, person) in self.figures.iter().zip(0..) {
            complete_torso(&mut regions, person, figure, is_bust);
            paint_sleeves(&mut regions, person, figure, &self.edges);
            paint_garment_pieces(
                &mut regions,
                person,
                figure,
                &self.maps.boundary,
                &self.edges,
            );
        }
        regions = clean_regions(&regions.smooth((0.02 * face_size) as f32), face_size);
        let faces = regions.map(|region| region.is_some_and(|region| region.part == Part::Face));
        regions.paint(
            &regions
                .map(|region| region.is_some())
                .retain_seeded_components(&faces)
                .invert(),
            None,
        );

        let mut features = Mask::new(regions.width, regions.height, false);
        for figure in &self.figures {
            features.fill_polygon(&crate::curve::transform_points(
                figure.face.to_image,
                &build_feature_zone(&figure.face),
            ));
        }
        let finger_roots: Vec<_> = hands
            .iter()
            .zip(0..)
            .flat_map(|(hand, index)| {
                paint_hand(&mut regions, hand, index, &self.figures, &skin, &features)
            })
            .collect();

        let people = self.figures.into_iter().zip(0..).map(|(figure, person)| {
            let ears = paint_ears(&mut regions, person, &figure, &skin);
            let select = |selected| regions.select_parts(person, |part| part == selected);
            let hair = Hair::analyze(
                &figure,
                &select(Part::Hair),
                &select(Part::Face),
                &self.lab.channels[0],
            );
            Person { figure, hair, ears }
        });
        let people = people.collect();
        let regions = regions.remove_fragments((0.025 * face_size) as f32, |_| {
            0.003 * face_size * face_size
        });
        Portrait {
            window,
            people,
            outlines: regions.map(|region| region.is_some()).trace_outlines(1.0),
            boundaries: open_finger_roots(trace_boundaries(&regions), &finger_roots),
            regions,
            face_size,
        }
    }

    /// Names the part of each owned pixel. Accessories other than hats and shoes are left out.
    fn label_regions(&self, classes: &Plane<Class>) -> RegionMap {
        let mut regions = classes.zip_map(&self.owners, |class, owner| {
            let part = match class {
                Class::Hair => Part::Hair,
                Class::Face => Part::Face,
                Class::Skin => Part::Skin,
                Class::UpperClothes => Part::Top(0),
                Class::LowerClothes => Part::Bottom,
                Class::Accessory | Class::Background => return None,
            };
            part.of(owner?)
        });
        let (width, height) = (regions.width, regions.height);
        let mut unknown = Mask::new(width, height, false);
        for (figure, person) in self.figures.iter().zip(0..) {
            let to_face = figure.face.to_image.inverse();
            let select = |selected: &[Class]| {
                classes.zip_map(&self.owners, |class, owner| {
                    selected.contains(&class) && owner == Some(person)
                })
            };
            let head = Mask::from_polygon(width, height, &figure.build_head_ellipse(1.1, 1.25));
            let above_eyes = Mask::from_points(width, height, |point| (to_face * point).y < -0.08);
            let accessories = select(&[Class::Accessory]);
            let crown = Mask::from_polygon(width, height, &figure.build_head_ellipse(0.6, 0.9))
                .intersect(&above_eyes);
            let hat = accessories
                .intersect(&head)
                .retain_seeded_components(&crown);
            let hat = hat.union(
                &select(&[Class::UpperClothes, Class::LowerClothes])
                    .intersect(&above_eyes)
                    .intersect(&head)
                    .retain_seeded_components(&hat.dilate(2.0)),
            );
            regions.paint(&hat, Part::Hat.of(person));
            let shoes = accessories.retain_seeded_components(&figure.find_feet(width, height));
            regions.paint(&shoes, Part::Shoe.of(person));
            unknown = unknown.union(&accessories.subtract(&hat).subtract(&shoes));
            // Hair that does not touch the head is fur or a shadow.
            let hair = select(&[Class::Hair]);
            unknown = unknown.union(&hair.subtract(&hair.retain_seeded_components(&head)));
            // Trousers are never as high as the chest.
            let chest = Mask::from_polygon(width, height, &figure.build_head_ellipse(1.5, 1.7));
            regions.paint(
                &regions
                    .select_parts(person, |part| part == Part::Bottom)
                    .intersect(&chest),
                Part::Top(0).of(person),
            );
        }
        regions.inpaint(&unknown)
    }
}

fn clean_regions(regions: &RegionMap, face_size: f64) -> RegionMap {
    regions.remove_fragments((0.05 * face_size) as f32, |region| {
        let minimum_area = match region {
            None => 0.03,
            Some(Region {
                part: Part::Hair | Part::Skin,
                ..
            }) => 0.015,
            Some(Region {
                part: Part::Face, ..
            }) => 0.1,
            Some(Region {
                part: Part::Hat, ..
            }) => 0.06,
            Some(Region {
                part: Part::Bottom, ..
            }) => 0.2,
            Some(Region {
                part: Part::Sleeve(_),
                ..
            }) => 0.08,
            Some(_) => 0.03,
        };
        minimum_area * face_size * face_size
    })
}
