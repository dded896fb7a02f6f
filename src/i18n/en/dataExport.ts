export const dataExport = {
  title: 'Export my data',
  message: 'One file with your photos and spreadsheets of everything you logged',
  preparing: 'Preparing your export…',
  errors: {
    export_failed:
      "The export didn't finish. Check your connection and free space, then try again.",
  },
};
