mod curves;
mod decoding;
mod pages;
mod rasters;
mod subjects;
mod support;
