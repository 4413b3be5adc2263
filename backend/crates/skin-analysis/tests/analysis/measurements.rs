use skin_analysis::{DetectionKind, RegionName, SkinScores};

use crate::drawing::{CHEEK_POSITIONS, Color, FaceDrawing, MEDIUM_SKIN, Position, SKIN_TONES};
use crate::support::*;

const LINE_ROWS: [f32; 3] = [324.0, 340.0, 356.0];
const CLEAR_SCORE_LIMIT: u8 = 10;

fn draw_face_with_every_feature(skin: Color) -> FaceDrawing {
    FaceDrawing::new(skin)
        .with_red_marks(&CHEEK_POSITIONS[..3])
        .with_dark_spots(&CHEEK_POSITIONS[3..])
        .with_forehead_lines(&LINE_ROWS)
}

/// Returns 60 positions on the cheeks and the forehead.
fn list_dense_positions() -> Vec<Position> {
    let grids = [
        ((240.0, 540.0), 3, 4),
        ((492.0, 540.0), 3, 4),
        ((296.0, 316.0), 12, 3),
    ];
    grids
        .into_iter()
        .flat_map(|((left, top), column_count, row_count)| {
            (0..column_count * row_count).map(move |cell| {
                (
                    left + 16.0 * (cell % column_count) as f32,
                    top + 20.0 * (cell / column_count) as f32,
                )
            })
        })
        .collect()
}

fn list_scores(scores: SkinScores) -> [u8; 3] {
    [scores.congestion, scores.photodamage, scores.aging]
}

#[track_caller]
fn assert_scores_are_close(actual: SkinScores, expected: SkinScores, tolerance: u8) {
    for (actual_score, expected_score) in list_scores(actual).into_iter().zip(list_scores(expected))
    {
        assert!(
            actual_score.abs_diff(expected_score) <= tolerance,
            "actual={actual:?}, expected={expected:?}"
        );
    }
}

#[test]
fn clear_skin_scores_low_at_every_skin_tone() {
    for skin in SKIN_TONES {
        let analysis = analyze_drawing(FaceDrawing::new(skin));

        let scores = list_scores(analysis.scores);
        assert!(
            scores.iter().all(|&score| score <= CLEAR_SCORE_LIMIT),
            "skin={skin:?}, scores={scores:?}"
        );
        assert_eq!(analysis.detections, []);
    }
}

#[test]
fn red_marks_are_located_at_every_skin_tone() {
    for skin in SKIN_TONES {
        let analysis = analyze_drawing(FaceDrawing::new(skin).with_red_marks(&CHEEK_POSITIONS));

        assert_detections(&analysis, DetectionKind::RedMark, &CHEEK_POSITIONS);
    }
}

#[test]
fn dark_spots_are_located_at_every_skin_tone() {
    for skin in SKIN_TONES {
        let analysis = analyze_drawing(FaceDrawing::new(skin).with_dark_spots(&CHEEK_POSITIONS));

        assert_detections(&analysis, DetectionKind::DarkSpot, &CHEEK_POSITIONS);
    }
}

#[test]
fn pores_are_distinguished_from_dark_spots_by_size() {
    let analysis = analyze_drawing(FaceDrawing::new(MEDIUM_SKIN).with_pores(&CHEEK_POSITIONS));

    assert_detections(&analysis, DetectionKind::Pore, &CHEEK_POSITIONS);
}

#[test]
fn each_forehead_line_is_traced_along_its_length() {
    let analysis = analyze_drawing(FaceDrawing::new(MEDIUM_SKIN).with_forehead_lines(&LINE_ROWS));

    assert_eq!(analysis.detections.len(), LINE_ROWS.len());
    for line in analysis.detections {
        assert_eq!(
            (line.kind, line.region),
            (DetectionKind::Line, RegionName::Forehead)
        );
        assert!(
            line.path[0].x.abs_diff(line.path.last().unwrap().x) > 120,
            "line={line:?}"
        );
    }
}

#[test]
fn red_marks_raise_only_congestion() {
    let scores = analyze_image(&draw_marked_face()).unwrap().scores;

    assert!(scores.congestion >= 34, "scores={scores:?}");
    assert!(
        scores.photodamage.max(scores.aging) <= CLEAR_SCORE_LIMIT,
        "scores={scores:?}"
    );
}

#[test]
fn dark_spots_raise_mainly_photodamage() {
    let scores =
        analyze_drawing(FaceDrawing::new(MEDIUM_SKIN).with_dark_spots(&CHEEK_POSITIONS)).scores;

    assert!(
        scores.photodamage >= scores.congestion.max(scores.aging) + 20,
        "scores={scores:?}"
    );
}

#[test]
fn lines_raise_only_aging() {
    let scores =
        analyze_drawing(FaceDrawing::new(MEDIUM_SKIN).with_forehead_lines(&LINE_ROWS)).scores;

    assert!(scores.aging > CLEAR_SCORE_LIMIT, "scores={scores:?}");
    assert!(
        scores.congestion.max(scores.photodamage) <= CLEAR_SCORE_LIMIT,
        "scores={scores:?}"
    );
}

#[test]
fn congestion_still_rises_between_20_and_60_marks() {
    let positions = list_dense_positions();

    let scores = [5, 20, 60].map(|count| {
        analyze_drawing(FaceDrawing::new(MEDIUM_SKIN).with_red_marks(&positions[..count]))
            .scores
            .congestion
    });

    assert!(
        scores.is_sorted_by(|fewer, more| fewer + 8 <= *more),
        "scores={scores:?}"
    );
}

#[test]
fn intense_marks_are_not_masked_as_hair() {
    let scores = [1, 2, 4].map(|layer_count| {
        let positions = CHEEK_POSITIONS.repeat(layer_count);
        analyze_drawing(FaceDrawing::new(MEDIUM_SKIN).with_red_marks(&positions))
            .scores
            .congestion
    });

    assert!(
        scores.is_sorted_by(|fainter, stronger| fainter < stronger),
        "scores={scores:?}"
    );
}

#[test]
fn equal_features_score_alike_at_every_skin_tone() {
    let [expected, others @ ..] =
        SKIN_TONES.map(|skin| analyze_drawing(draw_face_with_every_feature(skin)).scores);

    for scores in others {
        assert_scores_are_close(scores, expected, 5);
    }
}

#[test]
fn scores_are_stable_under_exposure_and_white_balance() {
    let image = draw_face_with_every_feature(MEDIUM_SKIN).into_image();
    let expected = analyze_image(&image).unwrap().scores;

    for gains in [[0.6; 3], [1.15, 1.0, 0.8], [0.85, 1.0, 1.2]] {
        let scores = analyze_image(&apply_gains(image.clone(), gains))
            .unwrap()
            .scores;

        assert_scores_are_close(scores, expected, 3);
    }
}

#[test]
fn marks_on_the_left_of_the_photo_score_only_the_right_cheek() {
    let analysis =
        analyze_drawing(FaceDrawing::new(MEDIUM_SKIN).with_red_marks(&CHEEK_POSITIONS[..3]));

    assert_eq!(analysis.regions.len(), 7);
    for region in analysis.regions {
        let is_congested = region.scores.congestion > CLEAR_SCORE_LIMIT;
        assert_eq!(
            is_congested,
            region.name == RegionName::RightCheek,
            "region={region:?}"
        );
    }
}

#[test]
fn a_chin_under_a_beard_is_not_measured() {
    let analysis = analyze_drawing(FaceDrawing::new(MEDIUM_SKIN).with_beard());

    assert!(
        analysis
            .regions
            .iter()
            .all(|region| region.name != RegionName::Chin)
    );
    assert_eq!(
        analysis.notes.last().unwrap(),
        "The chin was not measured, because too little bare skin is in view."
    );
}

#[test]
fn notes_describe_what_was_found_and_where() {
    let drawing = FaceDrawing::new(MEDIUM_SKIN)
        .with_red_marks(&CHEEK_POSITIONS)
        .with_red_marks(&[(400.0, 716.0)])
        .with_dark_spots(&[(384.0, 520.0)])
        .with_forehead_lines(&LINE_ROWS);

    assert_eq!(
        analyze_drawing(drawing).notes,
        [
            "Several small red marks stand out, mostly on the cheeks.",
            "No pores stand out.",
            "One dark spot stands out on the nose.",
            "A few lines stand out on the forehead.",
        ]
    );
}
