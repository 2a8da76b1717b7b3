//! How a layout holds a figure.

use kurbo::Point;

/// What a layout does with a figure. It overrides parts of the actor's pose.
#[derive(Debug, Clone, Copy, PartialEq)]
pub(crate) enum Stance {
    Free,
    Sitting,
    /// From the hips up, inside a vehicle or behind a table.
    Inside,
    /// Like `Inside`, with the arms kept close.
    Passenger,
    /// Sitting on something, with the legs toward the viewer.
    OnTop,
    /// Like `OnTop`, with the arms kept close.
    PassengerOnTop,
    /// Like `OnTop`, with the leading hand on a handlebar.
    Astride,
    /// Standing on a board, with the arms out.
    Balancing,
    /// From the hips up, with closed eyes and no hat.
    Asleep,
    /// The leading hand reaches for `hand_target`, which is relative to the hips.
    Hugging {
        is_seated: bool,
        hand_target: Option<Point>,
    },
}

impl Stance {
    pub fn shows_legs(self) -> bool {
        !matches!(self, Self::Inside | Self::Passenger | Self::Asleep)
    }

    pub fn without_gesture(self) -> Self {
        match self {
            Self::Inside => Self::Passenger,
            Self::OnTop => Self::PassengerOnTop,
            other => other,
        }
    }

    /// Whether the whole figure is seen sitting or standing on what it rides.
    pub fn is_mounted(self) -> bool {
        matches!(self, Self::OnTop | Self::PassengerOnTop) || self.is_fitted_to_vehicle()
    }

    /// Whether the limbs have to meet a vehicle that is drawn for a child. Every creature then
    /// stands upright, at a child's size.
    pub fn is_fitted_to_vehicle(self) -> bool {
        matches!(self, Self::Astride | Self::Balancing)
    }
}
