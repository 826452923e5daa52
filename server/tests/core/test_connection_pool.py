import psycopg

TERMINATE_OTHER_CONNECTIONS = """
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
"""


async def test_first_request_after_a_database_restart_succeeds(student_client, settings):
    (await student_client.get("/me")).raise_for_status()
    async with await psycopg.AsyncConnection.connect(settings.database_url) as connection:
        await connection.execute(TERMINATE_OTHER_CONNECTIONS)

    response = await student_client.post("/auth/logout")

    assert response.status_code == 204
