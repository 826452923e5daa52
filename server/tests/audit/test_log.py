from kindpatch.audit.models import AuditEntry


async def create_entry(factory, staff, **overrides):
    entry = AuditEntry(action="roster_exported", staff_id=staff.id)
    return await factory.save_record(entry, **overrides)


async def test_entry_names_staff_subject_and_class(
    coordinator_client, factory, teacher, student, school_class
):
    await create_entry(factory, teacher, subject_id=student.id, class_id=school_class.id)

    [entry] = (await coordinator_client.get("/audit-entries")).json()["items"]

    names = (entry["staff"]["name"], entry["subject"]["name"], entry["className"])
    assert names == ("Helena Rocha", "Maya Okafor", "Class 5A")


async def test_entry_may_have_no_subject_or_class(coordinator_client, factory, teacher):
    await create_entry(factory, teacher)

    [entry] = (await coordinator_client.get("/audit-entries")).json()["items"]

    assert (entry["subject"], entry["className"]) == (None, None)


async def test_entries_are_paged_newest_first(coordinator_client, factory, teacher):
    entries = [await create_entry(factory, teacher) for _ in range(3)]

    first = (await coordinator_client.get("/audit-entries?limit=2")).json()
    second = (await coordinator_client.get(f"/audit-entries?cursor={first['nextCursor']}")).json()

    listed_ids = [entry["id"] for entry in first["items"] + second["items"]]
    assert listed_ids == [str(entry.id) for entry in reversed(entries)]


async def test_list_takes_two_statements(
    coordinator_client, count_statements, factory, teacher, student
):
    await create_entry(factory, teacher, subject_id=student.id)

    assert await count_statements(coordinator_client.get("/audit-entries")) == 2
