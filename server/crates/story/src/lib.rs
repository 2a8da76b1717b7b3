//! Plot planner and text realizer.
