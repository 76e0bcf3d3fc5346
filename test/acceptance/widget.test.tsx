import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../support/app-driver';
import { Phone } from '../support/phone';

test('check 11: after Stop on the widget, its total equals the total on Today', async () => {
  const phone = await Phone.launch({ now: '09:00' });
  const cafe = await phone.addJob();
  await phone.addShift(cafe, '06:00', '07:30');
  await phone.start(cafe);
  await phone.setTime('12:12:40');

  await phone.pressWidgetButton('Stop');
  const widgetSnapshot = phone.widget;
  await phone.relaunch();
  await renderApp(phone);

  expect(widgetSnapshot).toMatchObject({
    state: 'idle',
    todayText: '4:43',
    todayTotalMs: 283 * 60_000,
  });
  const summaryCard = within(screen.getByText('Not working. Tap a job to start.').parent);
  expect(within(summaryCard.getByText('Today').parent).getByText('4:43')).toBeOnTheScreen();
});
