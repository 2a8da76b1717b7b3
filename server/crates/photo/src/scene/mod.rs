//! A whole photo, or a subject's background. An outdoor view is redrawn from its surfaces as closed
//! shapes, and anything else is traced.

mod buildings;
mod castle;
mod facade;
mod ground;
mod landscape;
mod lighthouse;
mod mountains;
mod sky;
mod surfaces;
#[cfg(test)]
mod tests;
mod towers;
mod traced;
mod vegetation;

use self::landscape::Landscape;
use self::surfaces::SurfaceMap;
pub use self::surfaces::SurfaceShares;
pub use self::traced::{TracedScene, analyze_background};
use crate::layout_network::LayoutMaps;
use crate::photo::Photo;
use crate::subject::Subject;

/// `maps` cover the whole of `photo`.
pub fn analyze_scene(photo: &Photo, maps: &LayoutMaps) -> Box<dyn Subject> {
    match SurfaceShares::new(maps, photo.get_bounds()).is_outdoors() {
        true => Box::new(Landscape::new(&SurfaceMap::new(photo, maps))),
        false => Box::new(traced::trace_scene(photo)),
    }
}
