export const deleteStaffNotificationsSql = String.raw`
-- Staff who leave a store lose what they were told about its customers.
CREATE FUNCTION delete_staff_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.store_id IS DISTINCT FROM OLD.store_id THEN
    DELETE FROM notifications USING users
    WHERE users.id = user_id AND users.email = OLD.email
      AND target->>'kind' IN ('staff_order', 'staff_question', 'account_requests');
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_staff_notifications AFTER UPDATE OR DELETE ON staff_members
  FOR EACH ROW EXECUTE FUNCTION delete_staff_notifications();
`;
