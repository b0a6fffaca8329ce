.picker-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: rgb(0 0 0 / 45%);

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 8px;
    width: 272px;
    padding: 24px;
    border-radius: 28px;
    background: #fff;
  }

  label {
    display: grid;
    grid-column: span 2;
    gap: 12px;
    font: 18px 'Inter-ExtraBold';
  }

  input,
  button {
    height: 48px;
    padding: 0 16px;
    border: 0;
    border-radius: 24px;
    font: 16px 'Inter-SemiBold';
    background: #f5f5f5;
  }

  [type='submit'] {
    color: #fff;
    background: #1a1a1a;
  }
}
