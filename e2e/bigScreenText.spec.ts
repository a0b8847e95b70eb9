import {test} from '@playwright/test';
import {getText, pressButton} from './support/app';
import {expectWholeText, openBigScreen, openBoard, projectorSize} from './support/board';
import {createSprayEvent, paySpray} from './support/sprays';

const openersByScreen = {
  'the projector’s page': (page, {config}) => openBigScreen(page, config),
  'the app’s big screen': async (page, {host, event}) => {
    await openBoard(page, host, event);
    await pressButton(page, 'Big screen');
    await page.setViewportSize(projectorSize);
    await getText(page, /^Scan to/).waitFor();
  },
};

for (const [screenName, openScreen] of Object.entries(openersByScreen)) {
  test.describe(screenName, () => {
    test('shows the whole of a long title', async ({page}) => {
      const title =
        'The Traditional Wedding Ceremony of Oluwadamilola Adebanke Olaosebikan and Chukwuemeka Nwachukwu';

      await openScreen(page, await createSprayEvent({title}));

      await expectWholeText(page, title);
    });

    test('shows the whole of a 140-character message of wide letters', async ({page}) => {
      const sprayEvent = await createSprayEvent();
      const message = `${'WOW MAMMA '.repeat(13)}WOW MAMMA!`;
      await paySpray(sprayEvent.config, {message});

      await openScreen(page, sprayEvent);

      await expectWholeText(page, message);
    });

    test('ranks ten names below a fund with its three amounts', async ({page}) => {
      const sprayEvent = await createSprayEvent();
      await sprayEvent.host.post(`/events/${sprayEvent.event.id}/funds`, {
        title: 'Our first home',
        goalKobo: 1_000_000_00,
        isFeatured: true,
        showsDirectAndPledged: true,
      });
      for (let rank = 10; rank >= 1; rank--) {
        const gift = {displayName: `Giver ${rank}`, amountKobo: (11 - rank) * 1_000_00};
        await paySpray(sprayEvent.config, gift);
      }

      await openScreen(page, sprayEvent);

      await expectWholeText(page, 'Giver 10');
    });

    test('tells apart two leaders with the same titles', async ({page}) => {
      const sprayEvent = await createSprayEvent();
      const names = ['Funke Adebayo', 'Amaka Okonkwo'];
      for (const name of names) {
        await paySpray(sprayEvent.config, {
          displayName: `Chief (Dr) Mrs ${name}`,
          amountKobo: 250_000_00,
        });
      }

      await openScreen(page, sprayEvent);

      for (const name of names) {
        await expectWholeText(page, name);
      }
    });
  });
}
