import { type Html, html } from '@berlina/domain/core/html';
import type { Language } from '@berlina/domain/core/language';
import { describeProblem, isProblemCode, type Problem } from '@berlina/domain/core/problem';

export interface PageField {
  name: string;
  label: string;
  value?: string;
  error?: string;
  type?: 'text' | 'email' | 'tel' | 'password' | 'date' | 'time' | 'number' | 'textarea';
  autocomplete?: string;
  options?: [value: string, label: string][];
  required?: boolean;
}

function control({ name, value = '', error, type = 'text', autocomplete = 'off', options, required }: PageField): Html {
  const common = html`id="${name}" name="${name}" autocomplete="${autocomplete}" ${required ? 'required' : ''}
  ${error && html`aria-invalid="true" aria-describedby="${name}-error"`}`;
  if (type === 'textarea') return html`<textarea ${common}>${value}</textarea>`;
  if (!options) return html`<input ${common} type="${type}" value="${value}" />`;
  const choices = options.map(
    ([option, label]) => html`<option value="${option}" ${option === value ? 'selected' : ''}>${label}</option>`,
  );
  return html`<select ${common}>
    ${choices}
  </select>`;
}

export function pageField(field: PageField): Html {
  const { name, label, error } = field;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${control(field)} ${error && html`<p class="error" id="${name}-error">${error}</p>`}
  </div>`;
}

export function fieldError(problem: Problem | undefined, field: string, language: Language): string | undefined {
  const code = problem?.fields?.[field];
  return code && describeProblem(isProblemCode(code) ? code : 'invalid', language);
}

export function notice(message: string | undefined): Html {
  return html`${message && html`<p class="notice" role="alert">${message}</p>`}`;
}

export function refusalNotice({ code, fields }: Problem, language: Language): Html {
  return notice(describeProblem(fields ? 'invalid_fields' : code, language));
}
