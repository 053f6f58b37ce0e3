"""The list and form pages that every entity shares."""

from collections.abc import Sequence
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Request, Response

from marvento.catalogue.editing import EditConflictError
from marvento.catalogue.images import MAX_UPLOAD_BYTES
from marvento.dependencies import SessionDep
from marvento.dining.models import TableBooking
from marvento.errors import NotFoundError
from marvento.staff.catalogue.bookings.affected import (
    AffectedBookings,
    BookingAction,
    cancel_bookings,
    load_record_bookings,
    read_booking_action,
)
from marvento.staff.catalogue.bookings.sittings import UnservedTablesError
from marvento.staff.catalogue.records.dependencies import (
    EditorDep,
    EntityDep,
    NewEditorDep,
    RecordDep,
)
from marvento.staff.catalogue.records.differences import Difference, list_differences
from marvento.staff.catalogue.records.editor import RecordEditor
from marvento.staff.catalogue.records.entity import RecordForm
from marvento.staff.catalogue.records.listing import ListFilter, create_row, list_rows, load_page
from marvento.staff.catalogue.validation import RefusedValueError
from marvento.staff.change_log import ChangeLogDep, redirect_after_change
from marvento.staff.pages import redirect_to, render_page

INVALID_FORM_MESSAGE = "Nothing was saved. Check the marked fields."

router = APIRouter(prefix="/records/{entity_slug}")


async def render_form(
    request: Request,
    editor: RecordEditor,
    form: RecordForm,
    status_code: int = 200,
    conflicts: list[Difference] | None = None,
    unserved_tables: Sequence[TableBooking] = (),
) -> Response:
    if status_code == 422 and not form.form_errors:
        form.add_error(None, INVALID_FORM_MESSAGE)
    child_lists = []
    kept_bookings = AffectedBookings()
    if editor.record:
        if editor.record.is_archived:
            kept_bookings = await load_record_bookings(editor.session, editor.record, editor.now)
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
        kept_bookings=kept_bookings,
        unserved_tables=unserved_tables,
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
    list_page = await load_page(session, entity, query, show, page)
    return render_page(
        request,
        "catalogue/list.html",
        entity=entity,
        rows=list_page.rows,
        counts=list_page.counts,
        query=query.strip(),
        show=show,
        page=list_page.number,
        page_count=list_page.page_count,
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
    version, booking_action = form.version.data or 0, await read_booking_action(request)
    try:
        bookings = await editor.update_record(record, values, version, booking_action)
    except UnservedTablesError as error:
        return await render_form(request, editor, form, 409, unserved_tables=error.tables)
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
    description += bookings.format_action(booking_action)
    return redirect_after_change(request, change_log, path, description)


@router.post("/{record_id}/{action}")
async def set_archived(
    request: Request,
    editor: EditorDep,
    record: RecordDep,
    change_log: ChangeLogDep,
    action: Literal["archive", "restore"],
) -> Response:
    """Shows the record's upcoming bookings before archiving it, unless an action was chosen.

    Changes one column, so it need not be refused after someone else's edit.
    """
    if editor.entity.is_singleton:
        raise NotFoundError(f"Entity {editor.entity.slug!r} cannot be archived.")
    path = editor.entity.build_record_path(record.id)
    is_archived = action == "archive"
    if record.is_archived == is_archived:
        return redirect_to(request, path)
    booking_action = await read_booking_action(request)
    if is_archived and booking_action is None:
        bookings = await load_record_bookings(editor.session, record, editor.now)
        if bookings:
            return render_page(
                request,
                "catalogue/archive.html",
                entity=editor.entity,
                record_title=editor.entity.get_title(record, editor.references),
                record_path=path,
                bookings=bookings,
            )
    values = {"is_archived": is_archived}
    try:
        await editor.update_record(record, values, record.version, BookingAction.KEEP)
    except RefusedValueError as error:
        return redirect_to(request, path, f"Nothing was changed. {error.message}", "danger")
    verb = "Archived" if is_archived else "Restored"
    description = f"{verb} {editor.entity.describe_record(record, editor.references)}"
    if is_archived:
        # Loaded after the update, to include a booking that committed while it waited for a lock.
        bookings = await load_record_bookings(editor.session, record, editor.now)
        description += bookings.format_action(booking_action)
        if booking_action is BookingAction.CANCEL:
            await cancel_bookings(editor.session, bookings, editor.now)
    return redirect_after_change(request, change_log, path, description)
