import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { companyChoice } from '@berlina/domain/accounts/schemas';

import { Banner } from '@/components/common/banner';
import { Row, Ruled } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { SubmitButton } from '@/components/forms/form-frames';
import type { Editor } from '@/components/forms/use-editor';
import { useExplain } from '@/hooks/use-translate';

/** Ends a form that opens a session. Where the address has several companies, choosing one sends the form again. */
export function AuthSubmit<Typed extends FieldValues>({
  editor,
  label,
}: {
  editor: Editor<Typed>;
  label: string;
}): ReactElement {
  const explain = useExplain();
  const { problem, form, submit } = editor;
  const companies = companyChoice.safeParse(problem?.details).data?.companies;

  const submitFor = async (companyId: string): Promise<void> => {
    form.reset({ ...form.getValues(), companyId });
    await submit();
    // After a refusal, the next try may be for another address.
    form.reset({ ...form.getValues(), companyId: undefined }, { keepErrors: true });
  };

  if (companies) {
    return (
      <>
        <Banner tone="gold" icon="domain" message={explain(problem)} />
        <Ruled>
          {companies.map(({ id, name }) => (
            <ListRow key={id} title={name} onPress={() => void submitFor(id)} />
          ))}
        </Ruled>
      </>
    );
  }
  return (
    <>
      {problem && !problem.fields && <Banner tone="danger" message={explain(problem)} />}
      <Row>
        <SubmitButton editor={editor} submitLabel={label} worksOffline />
      </Row>
    </>
  );
}
