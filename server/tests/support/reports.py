"""Requests to the report routes."""

from tests.support.responses import list_items


async def list_reports(client):
    return await list_items(client, "/content-reports")


async def resolve_report(client, report_id, resolution):
    url = f"/content-reports/{report_id}/resolve"
    return await client.post(url, json={"resolution": resolution})
