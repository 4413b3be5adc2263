//! `POST /labels/parse`.
