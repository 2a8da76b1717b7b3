//! Toys, vehicles, large animals and other single objects.

mod detect;
mod illustration;
mod toy;
mod vehicle;

pub use self::detect::ObjectDetection;
pub use self::illustration::{Illustration, list_template_kinds};
pub use self::toy::{ToyDetection, analyze_companion_toy, analyze_figurine, analyze_toys};
pub use self::vehicle::{LAND_VEHICLES, Vehicle};
