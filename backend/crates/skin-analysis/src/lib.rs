//! Measures congestion, photodamage and aging markers in a photo of one face.
