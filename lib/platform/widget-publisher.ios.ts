import { File, Paths } from 'expo-file-system';
import { shiftActivity } from '../../widgets/shift-activity';
import { shiftWidget } from '../../widgets/shift-widget';
import type { WidgetPublisher, WidgetSnapshot } from '../services/widgets';
import { getIosModule } from './ios-module';

/** Rejects if the user has turned Live Activities off, or if iOS refuses one in the background. */
async function updateLiveActivity(snapshot: WidgetSnapshot): Promise<void> {
  const activities = shiftActivity.getInstances();
  if (snapshot.runningShiftId === undefined)
    await Promise.all(activities.map((activity) => activity.end('immediate')));
  else if (activities[0]) await activities[0].update(snapshot);
  else shiftActivity.start(snapshot, snapshot.url);
}

export const deviceWidgetPublisher: WidgetPublisher = {
  async publishTimeline(timeline) {
    shiftWidget.updateTimeline(
      timeline.map((props) => ({ date: new Date(props.snapshotAtUtc), props })),
    );
    await updateLiveActivity(timeline[0]);
  },
  async publishJobs(jobs) {
    const file = new File(Paths.document, 'jobs.json');
    const json = JSON.stringify(jobs);
    // Siri rebuilds its phrases on each update, so an unchanged list is not sent again.
    if (file.exists && file.textSync() === json) return;
    file.write(json);
    getIosModule().updateShortcutParameters();
  },
};
