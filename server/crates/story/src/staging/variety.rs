//! Keeps consecutive pictures from looking the same.

use crayonberry_types::{Layout, Pose, Scene};

use super::props::is_present;

/// A close-up has room for this many actors.
const MAX_CLOSE_UP_ACTOR_COUNT: usize = 2;

/// Draws a scene that has the same subjects as `previous` as a close-up, or else with a gesture.
pub fn vary_repeated_scene(scene: &mut Scene, previous: &Scene) {
    let is_repeated = scene.layout == Layout::Wide
        && previous.layout == Layout::Wide
        && scene.background_id == previous.background_id
        && scene.props == previous.props
        && scene.actors.len() == previous.actors.len()
        && (scene.actors.iter().zip(&previous.actors)).all(|(actor, other)| {
            actor.figure == other.figure && actor.held_prop_id == other.held_prop_id
        });
    if !is_repeated {
        return;
    }
    let needs_legs = scene.actors.iter().any(|actor| {
        use Pose::{Dancing, Flying, Jumping, Running, Sitting, Walking};
        actor.container_id.is_some()
            || matches!(
                actor.pose,
                Dancing | Flying | Jumping | Running | Sitting | Walking
            )
    });
    if scene.actors.len() <= MAX_CLOSE_UP_ACTOR_COUNT
        && !needs_legs
        && scene.props.iter().all(is_present)
    {
        scene.layout = Layout::CloseUp;
    }
    if let Some((actor, other)) = scene.actors.first_mut().zip(previous.actors.first())
        && (actor.pose, other.pose) == (Pose::Standing, Pose::Standing)
    {
        actor.pose = Pose::Pointing;
    }
}
