from datetime import timedelta

import numpy as np
import pytest

from marvento.forecasts.estimator import (
    adjust_profile,
    create_default_weights,
    round_waits,
    train_model,
)
from marvento.forecasts.intervals import INTERVAL_COUNT
from tests.fake_clock import TODAY

DATES = [TODAY - timedelta(days=day_count) for day_count in range(56, 0, -1)]
HISTORY_SHAPE = (len(DATES), 6, INTERVAL_COUNT)
NOON = 28


def forecast_after_deviation(history):
    """Return how much of a 20-minute deviation, seen only at noon, is expected 3 hours later."""
    model = train_model(DATES, history)
    profile = model.profiles[0]
    waits_today = np.full_like(profile, np.nan)
    waits_today[:, NOON] = profile[:, NOON] + 20
    return (adjust_profile(profile, model.weights, waits_today, NOON) - profile)[0, NOON + 12]


def test_deviation_persists_in_a_park_where_whole_days_are_busy():
    daily_offsets = np.random.default_rng(1).normal(0, 10, (len(DATES), 1, 1))

    history = np.full(HISTORY_SHAPE, 40) + daily_offsets

    assert forecast_after_deviation(history) == pytest.approx(20, abs=2)


def test_deviation_is_discarded_in_a_park_where_it_is_noise():
    history = np.random.default_rng(1).normal(40, 10, HISTORY_SHAPE)

    assert forecast_after_deviation(history) == pytest.approx(0, abs=2)


def test_constant_history_keeps_the_default_weights():
    model = train_model(DATES, np.full(HISTORY_SHAPE, 40.0))

    np.testing.assert_allclose(model.weights, create_default_weights(), atol=1e-9)


def test_one_exceptional_day_does_not_move_the_profile():
    history = np.full(HISTORY_SHAPE, 40.0)
    history[-1] = 300

    np.testing.assert_allclose(train_model(DATES, history).profiles, 40)


def test_hours_never_recorded_continue_the_nearest_wait():
    history = np.full(HISTORY_SHAPE, np.nan)
    history[:, :, :NOON] = 15

    assert train_model(DATES, history).profiles[0, 0, -1] == pytest.approx(15)


def test_forecast_ignores_waits_after_the_current_interval():
    profile = np.full((1, INTERVAL_COUNT), 30.0)
    waits_today = profile.copy()
    waits_today[:, NOON + 1 :] = 90

    forecast = adjust_profile(profile, create_default_weights(), waits_today, NOON)

    np.testing.assert_allclose(forecast, 30)


def test_expected_wait_is_never_negative():
    profile = np.full((1, INTERVAL_COUNT), 5.0)
    profile[:, NOON] = 90
    waits_today = np.full_like(profile, np.nan)
    waits_today[:, NOON] = 0

    forecast = round_waits(adjust_profile(profile, create_default_weights(), waits_today, NOON))

    assert forecast.min() == 0
