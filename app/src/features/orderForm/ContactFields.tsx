import { type ContactDetails, contactDetailsSchema } from '@coilside/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Section } from '../../components';
import { useAuth } from '../../context/useAuth';
import { ContactInputs } from '../account/ContactInputs';

export type ContactForm = UseFormReturn<ContactDetails>;

/** Returns the form for the user's first order, or null once the store knows their name. */
export function useContactForm(): ContactForm | null {
  const { user, canOrder } = useAuth();
  const form = useForm<ContactDetails>({
    resolver: zodResolver(contactDetailsSchema),
    defaultValues: { name: '', phone: user?.phone ?? '' },
  });
  // The name is saved before the order; an edited form stays, so that the page does not shift meanwhile.
  const { isDirty } = form.formState;
  return canOrder && (!user?.name || isDirty) ? form : null;
}

export function ContactFields({ form }: { form: ContactForm }): ReactElement {
  return (
    <Section title="Who's picking up" trailing="We only ask once">
      <ContactInputs form={form} />
    </Section>
  );
}
