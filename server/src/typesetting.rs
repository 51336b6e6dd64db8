//! The typst engine and its fonts.
