def test_health_is_ok_when_the_database_is_reachable(client):
    assert client.get("/health").json() == {"status": "ok"}
