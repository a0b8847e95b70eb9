export function InvitationsSection() {
  return null;
}
