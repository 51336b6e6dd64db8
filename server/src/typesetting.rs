//! The typst engine and its fonts: Poppins and Nunito, then the system's fonts for other scripts.

use std::collections::HashMap;
use std::sync::{LazyLock, Mutex, PoisonError};

use anyhow::anyhow;
use typst::diag::FileResult;
use typst::foundations::{Bytes, Datetime, Dict, Duration};
use typst::syntax::{FileId, Source};
use typst::text::{Font, FontBook};
use typst::utils::LazyHash;
use typst::{Library, World};
use typst_as_lib::typst_kit_options::TypstKitFontOptions;
use typst_as_lib::{TypstEngine, TypstWorld};
use typst_layout::PagedDocument;

/// By file name. The verification page serves the same bytes.
#[rustfmt::skip]
pub const BUNDLED_FONTS: [(&str, &[u8]); 5] = [
    ("Nunito-Regular.ttf", include_bytes!("../../assets/fonts/Nunito-Regular.ttf")),
    ("Nunito-SemiBold.ttf", include_bytes!("../../assets/fonts/Nunito-SemiBold.ttf")),
    ("Poppins-Medium.ttf", include_bytes!("../../assets/fonts/Poppins-Medium.ttf")),
    ("Poppins-Regular.ttf", include_bytes!("../../assets/fonts/Poppins-Regular.ttf")),
    ("Poppins-SemiBold.ttf", include_bytes!("../../assets/fonts/Poppins-SemiBold.ttf")),
];

/// Has no file resolver, so a template can read nothing but its inputs.
static ENGINE: LazyLock<TypstEngine> = LazyLock::new(|| {
    TypstEngine::builder()
        .fonts(BUNDLED_FONTS.map(|(_, bytes)| bytes))
        .search_fonts_with(TypstKitFontOptions::new())
        .build()
});

/// The engine would read a system font from disk again for each run of text.
static FONTS_BY_INDEX: LazyLock<Mutex<HashMap<usize, Option<Font>>>> =
    LazyLock::new(Mutex::default);

/// Lays out `template`, which reads `inputs` as `sys.inputs`. Strings stay text, and images are passed as bytes.
///
/// This holds a core, so call it from `spawn_blocking`.
pub fn compile_document(template: &str, inputs: Dict) -> anyhow::Result<PagedDocument> {
    let source = Source::detached(template);
    let engine_world = ENGINE
        .world_builder(source.id())
        .with_inputs(inputs)
        .build()?;
    let result = typst::compile(&TemplateWorld {
        engine_world,
        source,
    });
    clear_cache();
    result
        .output
        .map_err(|errors| anyhow!("typst compilation failed: {errors:?}"))
}

/// typst memoizes layouts and decoded images for the whole process. Call this after an export too.
pub fn clear_cache() {
    typst::comemo::evict(0);
}

struct TemplateWorld {
    engine_world: TypstWorld<'static>,
    source: Source,
}

impl World for TemplateWorld {
    fn library(&self) -> &LazyHash<Library> {
        self.engine_world.library()
    }

    fn book(&self) -> &LazyHash<FontBook> {
        self.engine_world.book()
    }

    fn main(&self) -> FileId {
        self.source.id()
    }

    fn source(&self, id: FileId) -> FileResult<Source> {
        if id == self.source.id() {
            Ok(self.source.clone())
        } else {
            self.engine_world.source(id)
        }
    }

    fn file(&self, id: FileId) -> FileResult<Bytes> {
        self.engine_world.file(id)
    }

    fn font(&self, index: usize) -> Option<Font> {
        FONTS_BY_INDEX
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
            .entry(index)
            .or_insert_with(|| self.engine_world.font(index))
            .clone()
    }

    fn today(&self, offset: Option<Duration>) -> Option<Datetime> {
        self.engine_world.today(offset)
    }
}
