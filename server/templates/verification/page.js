// Compares a chosen file with the issued PDF's hash. The file never leaves the device.
const section = document.getElementById('pdf-check');

const hashFile = async file => {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  const formatByte = byte => byte.toString(16).padStart(2, '0');
  return Array.from(new Uint8Array(digest), formatByte).join('');
};

const showResult = name => {
  for (const element of section.querySelectorAll('[data-result]')) {
    element.hidden = element.dataset.result !== name;
  }
};

const checkChosenFile = async ({target: input}) => {
  const [file] = input.files;
  if (!file) {
    return;
  }
  showResult(null);
  try {
    const isMatch = (await hashFile(file)) === section.dataset.sha256;
    showResult(isMatch ? 'match' : 'mismatch');
  } catch {
    showResult('error');
  }
  // Choosing the same file again would otherwise fire no event.
  input.value = '';
};

section?.addEventListener('change', checkChosenFile);
