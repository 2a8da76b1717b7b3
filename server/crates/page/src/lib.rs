//! The page format: paths, region extraction, SVG and PNG output.
