from typing import Literal
from uuid import UUID

from fastapi import UploadFile

from dayleaf.entries.schemas import NoteText, WrittenOn
from dayleaf.schemas import LocalDate, LocalTime, Omittable, Schema


class PhotoEntryCreate(Schema):
    photo: UploadFile
    id: Omittable[UUID] = None
    note: Omittable[NoteText] = None
    date: LocalDate
    time: LocalTime
    written_on: WrittenOn = None
    source: Literal["photo", "manual"] = "photo"
