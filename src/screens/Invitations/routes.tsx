export type InvitationRoutes = {
  Invitations: undefined;
  Invitation: {token: string};
  Pass: {token: string};
};

export const invitationScreens = <></>;
