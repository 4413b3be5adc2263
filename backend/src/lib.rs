//! HTTP API for the Lamella app.
