//! `POST /analysis`.
