// Earlier merges left notices pointing at the deleted member. The log has that member's name only.
export const mergedNoticeNames = `
  update notices set member_ids_by_param = member_ids_by_param || reassigned.ids_by_param
  from (
    select notices.id, jsonb_object_agg(param.key, activities.member_id) as ids_by_param
    from activities
    join notices on notices.team_id = activities.team_id
    cross join jsonb_each_text(notices.member_ids_by_param) as param
    where activities.action = 'members_merged'
      and notices.params ->> param.key = activities.subject
      and not exists (select from members where members.id = param.value::uuid)
    group by notices.id
  ) as reassigned
  where notices.id = reassigned.id;
`;
