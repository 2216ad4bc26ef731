import { ContactCareTeamButton } from '../../components/ContactCareTeamButton';

/** The records screens' style of ContactCareTeamButton. */
export function AskButton(buttonProps) {
  return (
    <ContactCareTeamButton
      icon="message-text-outline"
      variant="outline"
      {...buttonProps}
    />
  );
}
