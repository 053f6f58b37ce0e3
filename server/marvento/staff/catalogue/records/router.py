"""The list and form pages that every entity shares."""

import math
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Request, Response

from marvento.catalogue.editing import EditConflictError
from marvento.catalogue.images import MAX_UPLOAD_BYTES
from marvento.dependencies import SessionDep
from marvento.errors import NotFoundError
from marvento.staff.catalogue.affected_bookings import (
    UnservedTablesError,
    describe_upcoming_bookings,
    read_keep_bookings,
)
from marvento.staff.catalogue.records.dependencies import (
    EditorDep,
    EntityDep,
    NewEditorDep,
    RecordDep,
)
from marvento.staff.catalogue.records.differences import Difference, list_differences
from marvento.staff.catalogue.records.editor import RecordEditor
from marvento.staff.catalogue.records.entity import RecordForm
from marvento.staff.catalogue.records.listing import ListFilter, create_row, list_rows, search_rows
from marvento.staff.catalogue.references import load_references
from marvento.staff.catalogue.validation import RefusedValueError
from marvento.staff.change_log import ChangeLogDep, redirect_after_change
from marvento.staff.pages import redirect_to, render_page

PAGE_SIZE = 25
INVALID_FORM_MESSAGE = "Nothing was saved. Check the marked fields."

router = APIRouter(prefix="/records/{entity_slug}")


async def render_form(
    request: Request,
    editor: RecordEditor,
    form: RecordForm,
    status_code: int = 200,
    conflicts: list[Difference] | None = None,
    unserved_table_count: int = 0,
) -> Response:
    if status_code == 422 and not form.form_errors:
        form.add_error(None, INVALID_FORM_MESSAGE)
    child_lists = []
    bookings_text = ""
    if editor.record:
        bookings_text = await describe_upcoming_bookings(editor.session, editor.record, editor.now)
        for child in editor.entity.children:
            parent_filter = {str(child.parent_column): editor.record.id}
            rows = await list_rows(editor.session, child, editor.references, **parent_filter)
            child_lists.append((child, rows))
    return render_page(
        request,
        "catalogue/record.html",
        status_code=status_code,
        entity=editor.entity,
        record=editor.record,
        row=editor.record and create_row(editor.entity, editor.record, editor.references),
        form=form,
        map_bounds=editor.map_bounds,
        max_upload_bytes=MAX_UPLOAD_BYTES,
        child_lists=child_lists,
        conflicts=conflicts,
        bookings_text=bookings_text,
        unserved_table_count=unserved_table_count,
    )


@router.get("")
async def list_records(
    request: Request,
    session: SessionDep,
    entity: EntityDep,
    query: str = "",
    show: ListFilter = ListFilter.ACTIVE,
    page: Annotated[int, Query(ge=1)] = 1,
) -> Response:
    matches = search_rows(await list_rows(session, entity, await load_references(session)), query)
    rows_by_filter = {
        list_filter: [row for row in matches if row.matches_filter(list_filter)]
        for list_filter in ListFilter
    }
    page_count = max(1, math.ceil(len(rows_by_filter[show]) / PAGE_SIZE))
    page = min(page, page_count)
    return render_page(
        request,
        "catalogue/list.html",
        entity=entity,
        rows=rows_by_filter[show][(page - 1) * PAGE_SIZE : page * PAGE_SIZE],
        counts={list_filter: len(rows) for list_filter, rows in rows_by_filter.items()},
        query=query.strip(),
        show=show,
        page=page,
        page_count=page_count,
    )


@router.get("/new")
async def show_new_form(request: Request, editor: NewEditorDep, parent: str = "") -> Response:
    column = editor.entity.parent_column
    form = editor.create_form(**{column: parent} if column else {})
    return await render_form(request, editor, form)


@router.post("/new")
async def add_record(request: Request, editor: NewEditorDep, change_log: ChangeLogDep) -> Response:
    form = await editor.read_form(request)
    values = editor.validate_form(form)
    if values is None:
        return await render_form(request, editor, form, 422)
    try:
        record = await editor.create_record(values)
    except RefusedValueError as error:
        form.add_error(error.field_name, error.message)
        return await render_form(request, editor, form, 422)
    description = f"Added {editor.entity.describe_record(record, editor.references)}"
    path = editor.entity.build_record_path(record.id)
    return redirect_after_change(request, change_log, path, description)


@router.get("/{record_id}/edit")
async def show_edit_form(request: Request, editor: EditorDep) -> Response:
    return await render_form(request, editor, editor.create_form())


@router.post("/{record_id}/edit")
async def edit_record(
    request: Request,
    editor: EditorDep,
    record: RecordDep,
    change_log: ChangeLogDep,
) -> Response:
    form = await editor.read_form(request)
    values = editor.validate_form(form)
    if values is None:
        return await render_form(request, editor, form, 422)
    differences = list_differences(editor.create_form(), form)
    path = editor.entity.build_record_path(record.id)
    if not differences:
        return redirect_to(request, path, "There were no changes to save.")
    version, keep_bookings = form.version.data or 0, await read_keep_bookings(request)
    try:
        await editor.update_record(record, values, version, keep_bookings=keep_bookings)
    except UnservedTablesError as error:
        return await render_form(request, editor, form, 409, unserved_table_count=error.table_count)
    except RefusedValueError as error:
        form.add_error(error.field_name, error.message)
        return await render_form(request, editor, form, 422)
    except EditConflictError:
        # The page shows the other version, so saving again replaces it knowingly.
        stored_form = editor.create_form()
        form.version = stored_form.version
        return await render_form(request, editor, form, 409, list_differences(stored_form, form))
    labels = ", ".join(dict.fromkeys(difference.labels[0].lower() for difference in differences))
    description = f"Edited {editor.entity.describe_record(record, editor.references)}: {labels}"
    return redirect_after_change(request, change_log, path, description)


@router.post("/{record_id}/{action}")
async def set_archived(
    request: Request,
    editor: EditorDep,
    record: RecordDep,
    change_log: ChangeLogDep,
    action: Literal["archive", "restore"],
) -> Response:
    """Changes one column, so it need not be refused after someone else's edit."""
    if editor.entity.is_singleton:
        raise NotFoundError(f"Entity {editor.entity.slug!r} cannot be archived.")
    path = editor.entity.build_record_path(record.id)
    is_archived = action == "archive"
    if record.is_archived == is_archived:
        return redirect_to(request, path)
    if is_archived and not await read_keep_bookings(request):
        bookings_text = await describe_upcoming_bookings(editor.session, record, editor.now)
        if bookings_text:
            message = f"Not archived yet: it now has {bookings_text} coming up. Archive it again."
            return redirect_to(request, path, message, "warning")
    values = {"is_archived": is_archived}
    try:
        await editor.update_record(record, values, record.version, keep_bookings=True)
    except RefusedValueError as error:
        return redirect_to(request, path, f"Nothing was changed. {error.message}", "danger")
    verb = "Archived" if is_archived else "Restored"
    description = f"{verb} {editor.entity.describe_record(record, editor.references)}"
    return redirect_after_change(request, change_log, path, description)
