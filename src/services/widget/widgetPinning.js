import { AppError } from '../../../core/errors/appError.js';

/** Opens the launcher's own dialog for adding the widget. */
export async function requestWidgetPin({ widget }) {
  if (!(await widget.requestPin())) {
    throw new AppError('widgetPinRejected', 'the launcher rejected requestPinAppWidget');
  }
}
