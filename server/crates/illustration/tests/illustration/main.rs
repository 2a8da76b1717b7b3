mod catalog;
mod figures;
mod pages;
