import { button, press } from '../support/controls';
import { scene } from '../support/scene';

scene('clients', 'owner', async ({ page, say, shoot }) => {
  await page.goto('/registries');
  await shoot('registries-clients');
  const transferMenu = button(page, say('Import and export', 'Importa ed esporta'));
  if (await transferMenu.isVisible()) {
    await transferMenu.click();
    await shoot('registries-transfer');
    await page.keyboard.press('Escape');
  }
  await press(page, /Studio Ferretti/);
  await shoot('registries-client');

  await press(page, say('Merge', 'Unisci'));
  await shoot('registries-merge-search');
  await press(page, /Hotel Aurora/);
  await shoot('registries-merge');
  await press(page, say('Close', 'Chiudi'));
  await press(page, say('Delete', 'Elimina'));
  await page.getByRole('dialog').waitFor();
  await shoot('registries-archive');
  await page.keyboard.press('Escape');

  await press(page, say('Edit', 'Modifica'));
  await shoot('registries-client-form');
  await page.getByRole('textbox', { name: say('Name', 'Nome') }).fill('Hotel Arora');
  await press(page, say('Save', 'Salva'));
  await page.getByRole('dialog').waitFor();
  await shoot('registries-lookalike');
});

scene('fleet and suppliers', 'owner', async ({ page, say, shoot }) => {
  await page.goto('/registries?registry=vehicles');
  await shoot('registries-vehicles');
  await press(page, /FT901XP/);
  await shoot('registries-vehicle');
  await press(page, say('Edit', 'Modifica'));
  await shoot('registries-vehicle-form');

  await page.goto('/registries/suppliers/new');
  await shoot('registries-supplier-form');
  await page.goto('/registries?registry=suppliers');
  await press(page, /Lario Limousine/);
  await shoot('registries-supplier');

  await page.goto('/registries?registry=passengers');
  await page.getByRole('searchbox').fill('zzz');
  await shoot('registries-no-match');
  await page.getByRole('searchbox').clear();
  await page.getByText('Olivia Grant').waitFor();
  await page.context().setOffline(true);
  await press(page, /Olivia Grant/);
  await shoot('registries-offline');
});

scene('import', 'owner', async ({ page, say, shoot }) => {
  const rows = [
    'Cliente\tP. IVA\tTelefono\tEmail\tAgente',
    'Villa Serbelloni Eventi S.r.l.\t\t031 555 0140\teventi@serbelloni.test\tLuca',
    'Marta Colombo\t\t348 555 0102\tmarta.colombo\t',
    'Atelier Moretti S.p.A.\t10245780159\t02 5550 1655\t\t',
    'Fondazione Adda\t01234567890\t\t\t',
  ];
  await page.goto('/registries/clients/import');
  await shoot('registries-import');
  await page.getByRole('textbox').fill(rows.join('\n'));
  await press(page, say('Preview these rows', 'Vedi l’anteprima'));
  await page.getByText('Marta Colombo', { exact: true }).waitFor();
  await shoot('registries-import-preview');
  await page.getByRole('tab', { name: /Problem/ }).click();
  await shoot('registries-import-problems');
  await press(page, /Columns|Colonne/);
  await shoot('registries-import-columns');
});
