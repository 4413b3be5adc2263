//! `POST /routines/generate`.
