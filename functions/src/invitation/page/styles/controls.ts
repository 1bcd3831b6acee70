import { css } from './css';

export const controlStyles = css`
  a,
  button,
  summary {
    padding: 0;
    border: 0;
    background: none;
    color: var(--accent);
    font: inherit;
    text-decoration: none;
    cursor: pointer;
  }
  a:active,
  button:active,
  summary:active,
  button:disabled {
    opacity: 0.6;
  }
  :focus-visible,
  .choice :focus-visible + span {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
  summary::-webkit-details-marker {
    display: none;
  }
  .icon {
    flex: none;
    width: 20px;
    height: 20px;
    fill: none;
    stroke: currentColor;
    stroke-width: 1.5;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .button,
  .action,
  .round,
  .back,
  .language,
  .choice span {
    display: flex;
    align-items: center;
    justify-content: center;
    min-height: 44px;
  }
  .button {
    gap: 10px;
    min-height: 50px;
    padding: 8px 32px;
    border: 1px solid var(--accent);
    border-radius: var(--button-radius);
    background: var(--accent);
    color: var(--background);
    letter-spacing: 0.03em;
  }
  .outlined {
    padding: 8px 16px;
    background: none;
    color: var(--accent);
  }
  .actions {
    display: flex;
    justify-content: center;
    gap: 4px;
  }
  .action {
    flex: 1;
    flex-direction: column;
    justify-content: flex-start;
    gap: 6px;
    max-width: 130px;
    font-size: clamp(0.72rem, 3.4vw, 0.82rem);
    line-height: 1.3;
  }
  .round {
    position: fixed;
    width: 44px;
    border: 1px solid var(--background);
    border-radius: 50%;
    background: var(--accent);
    color: var(--background);
  }
  .back {
    justify-content: flex-start;
    gap: 6px;
    padding: 16px 20px 0;
  }
  fieldset {
    padding: 0;
    border: 0;
  }
  .fields {
    display: grid;
    gap: 20px;
    text-align: left;
  }
  .field {
    display: grid;
    gap: 6px;
  }
  .field input,
  textarea,
  select,
  .choice span {
    min-height: 48px;
    padding: 10px 14px;
    border: 1px solid var(--outline);
    border-radius: min(var(--radius), 10px);
    background: #fff;
    color: var(--text);
    font: inherit;
  }
  textarea {
    resize: vertical;
  }
  .fields:disabled .field input,
  textarea:disabled,
  select:disabled,
  .choice :disabled + span {
    border-color: var(--line);
    background: none;
  }
  legend {
    margin-bottom: 8px;
    padding: 0;
    color: var(--accent);
    font-size: 1.05rem;
  }
  .choices {
    display: flex;
    gap: 6px;
  }
  .choice {
    position: relative;
    flex: 1;
  }
  .choice input {
    position: absolute;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
  .choice span {
    height: 100%;
    padding: 4px;
    font-size: clamp(0.8rem, 3.8vw, 0.9rem);
    text-align: center;
  }
  .choice :checked + span {
    background: var(--accent);
    color: var(--background);
  }
  .headcount {
    display: flex;
    align-items: center;
    justify-content: flex-end;
    gap: 14px;
    margin-top: 8px;
  }
  select {
    width: calc((100% - 12px) / 3);
  }
  .answer:has([value='no']:checked) .headcount,
  .answer:not(:has(input:checked)) .headcount {
    display: none;
  }
  .replying-for {
    font-size: 1.25rem;
    text-align: center;
  }
  .notice,
  .error {
    padding: 12px 16px;
    border-radius: min(var(--radius), 10px);
    background: var(--tint);
  }
  .error {
    background: #ffebee;
    color: #b71c1c;
  }
`;
