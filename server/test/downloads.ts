import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { recordInspection, uploadPhoto } from './scaffolds';

/** Records an inspection and uploads `contents` as its photos; `undefined` is a small JPEG. */
export async function recordInspectionWithPhotos(server, member, scaffold, contents, fields = {}) {
  const { photoIds = Array.from(contents, () => randomUUID()) } = fields;
  const inspection = await recordInspection(server, member, scaffold, { ...fields, photoIds });
  for (const [index, content] of contents.entries()) {
    const { status } = await uploadPhoto(member, inspection.id, photoIds[index], content);
    assert.equal(status, 201);
  }
  return inspection;
}

/** Inserts `copyCount` copies of an inspection and its photo rows, seven to each later minute. */
export async function duplicateInspection({ database }, { id }, copyCount) {
  await database.$client.query(
    `with copies as (
       insert into inspections
       select copy.* from inspections source, generate_series(1, $2) copy_number,
         make_interval(mins => copy_number / 7) shift,
         jsonb_populate_record(source, jsonb_build_object(
           'id', gen_random_uuid(),
           'comments', 'Copy ' || copy_number,
           'inspected_at', source.inspected_at + shift,
           'received_at', source.received_at + shift,
           'next_due_at', source.next_due_at + shift)) copy
       where source.id = $1
       returning id)
     insert into photos
     select copy.* from photos source, copies,
       jsonb_populate_record(source, jsonb_build_object('inspection_id', copies.id)) copy
     where source.inspection_id = $1`,
    [id, copyCount],
  );
}
