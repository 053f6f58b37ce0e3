"""The forecast's arithmetic, without I/O. docs/forecasts.md describes the method.

Arrays of waits are in minutes, with NaN where nothing is known. Their last two axes are rides and
the intervals of a service day.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

import numpy as np
from numpy.typing import NDArray

from marvento.forecasts.intervals import INTERVAL_COUNT

FloatArray = NDArray[np.float64]

HISTORY_DAY_COUNT = 56
MIN_PROFILE_DAY_COUNT = 3
MIN_REGRESSION_DAY_COUNT = 14
SMOOTHING_RADIUS = 2
# In intervals ahead. The weights of the other horizons are interpolated.
FITTED_HORIZONS = (0, 1, 2, 4, 8, 12, 20, 32)
# In squared minutes. Keeps the default weight of a feature that has hardly ever varied.
RIDGE_PENALTY = 1000


@dataclass(frozen=True)
class TrainedModel:
    """`profiles` is weekdays x rides x intervals; `weights` is FITTED_HORIZONS x features."""

    profiles: FloatArray
    weights: FloatArray


def create_default_weights() -> FloatArray:
    """The latest deviation halves in an hour, giving way to the day's mean deviation."""
    latest_weight = 0.5 ** (np.array(FITTED_HORIZONS) / 4)
    return np.stack([latest_weight, 0.7 * (1 - latest_weight), np.zeros_like(latest_weight)], -1)


def train_model(dates: Sequence[date], history: FloatArray) -> TrainedModel:
    """`history` is `dates` x rides x intervals. A ride with too little of it has NaN profiles."""
    weekdays = np.array([day.weekday() for day in dates], dtype=int)
    overall = compute_median(history)
    profiles = np.stack(
        [build_profile(overall, compute_median(history[weekdays == index])) for index in range(7)]
    )
    if len(dates) < MIN_REGRESSION_DAY_COUNT:
        return TrainedModel(profiles, create_default_weights())
    return TrainedModel(profiles, fit_weights(history, profiles[weekdays]))


def compute_median(history: FloatArray) -> FloatArray:
    """Return the median over days, or NaN where fewer than MIN_PROFILE_DAY_COUNT have a wait."""
    is_known = np.isfinite(history).sum(axis=0) >= MIN_PROFILE_DAY_COUNT
    median = np.full(history.shape[1:], np.nan)
    if is_known.any():
        median[is_known] = np.nanmedian(history[:, is_known], axis=0)
    return median


def build_profile(overall_median: FloatArray, weekday_median: FloatArray) -> FloatArray:
    blended = np.where(
        np.isnan(weekday_median), overall_median, (overall_median + weekday_median) / 2
    )
    return np.apply_along_axis(smooth_waits, -1, blended)


def smooth_waits(waits: FloatArray) -> FloatArray:
    """Fill one ride's gaps from the nearest known intervals, then take a moving average."""
    known_indexes = np.flatnonzero(np.isfinite(waits))
    if known_indexes.size == 0:
        return waits
    padded_indexes = np.arange(-SMOOTHING_RADIUS, INTERVAL_COUNT + SMOOTHING_RADIUS)
    filled = np.interp(padded_indexes, known_indexes, waits[known_indexes])
    window_length = 2 * SMOOTHING_RADIUS + 1
    return np.convolve(filled, np.ones(window_length) / window_length, mode="valid")


def compute_deviations(waits: FloatArray, profile: FloatArray) -> FloatArray:
    """Return, on a new last axis, how the day deviates from `profile` as of each interval.

    The three values are the ride's latest deviation, its mean deviation so far, and the whole
    park's latest deviation as a fraction. None of them reads a later interval.
    """
    is_observed = np.isfinite(waits - profile)
    latest = np.where(is_observed, waits - profile, 0)
    mean = latest.cumsum(axis=-1) / np.maximum(is_observed.cumsum(axis=-1), 1)
    park_expected = np.where(is_observed, profile, 0).sum(axis=-2, keepdims=True)
    park_fraction = latest.sum(axis=-2, keepdims=True) / np.maximum(park_expected, 1)
    return np.stack(np.broadcast_arrays(latest, mean, park_fraction), axis=-1)


def build_features(deviations: FloatArray, target_profile: FloatArray) -> FloatArray:
    """Convert the park's fraction to minutes of the ride at the target interval."""
    ones = np.ones_like(target_profile)
    return deviations * np.stack([ones, ones, target_profile], axis=-1)


def fit_weights(history: FloatArray, profiles: FloatArray) -> FloatArray:
    """Regress, for each horizon, the later deviation on the deviations known at the origin."""
    deviations = compute_deviations(history, profiles)
    residuals = history - profiles
    is_observed = np.isfinite(residuals)
    weights = create_default_weights()
    for index, horizon in enumerate(FITTED_HORIZONS):
        origins, targets = slice(0, INTERVAL_COUNT - horizon), slice(horizon, INTERVAL_COUNT)
        is_pair = is_observed[..., origins] & is_observed[..., targets]
        features = build_features(
            deviations[:, :, origins][is_pair], profiles[..., targets][is_pair]
        )
        errors = residuals[..., targets][is_pair] - features @ weights[index]
        penalty = RIDGE_PENALTY * np.eye(features.shape[-1])
        weights[index] += np.linalg.solve(features.T @ features + penalty, features.T @ errors)
    return weights


def fill_with_typical_waits(profile: FloatArray, typical_waits: FloatArray) -> FloatArray:
    return np.where(np.isnan(profile), typical_waits[:, np.newaxis], profile)


def adjust_profile(
    profile: FloatArray, weights: FloatArray, waits_today: FloatArray, current_index: int
) -> FloatArray:
    """Return the day's waits: as observed up to `current_index`, and as expected after it."""
    deviations = compute_deviations(waits_today, profile)[:, [current_index]]
    horizons = np.arange(INTERVAL_COUNT - current_index)
    horizon_weights = np.stack(
        [np.interp(horizons, FITTED_HORIZONS, column) for column in weights.T], axis=-1
    )
    upcoming = profile[:, current_index:]
    expected = upcoming + (build_features(deviations, upcoming) * horizon_weights).sum(axis=-1)
    elapsed = np.where(np.isnan(waits_today), profile, waits_today)[:, :current_index]
    return np.concatenate([elapsed, expected], axis=-1)


def round_waits(waits: FloatArray) -> FloatArray:
    return np.maximum(np.rint(waits), 0)
