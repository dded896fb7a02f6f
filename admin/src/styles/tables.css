.data-table {
  container-type: inline-size;

  table {
    width: 100%;
    border-collapse: collapse;
  }

  th,
  td {
    padding: 12px 16px;
    text-align: left;
  }

  tbody tr {
    border-top: 1px solid var(--border);
  }

  tbody th {
    width: 38%;
    font-weight: 400;
  }

  td {
    color: var(--text-secondary);
  }

  .button[data-variant='ghost'] {
    min-width: 88px;
  }

  td[data-header] {
    max-width: 220px;
  }

  @container (width >= 900px) {
    .actions {
      flex-wrap: nowrap;
    }
  }

  /* Each row becomes a block, and each cell repeats its column's header. */
  @container (width < 720px) {
    thead {
      display: none;
    }

    table,
    tbody {
      display: block;
    }

    tbody tr {
      display: flex;
      flex-wrap: wrap;
      gap: 12px 24px;
      padding: 16px;

      &:first-child {
        border-top: 0;
      }
    }

    th,
    td {
      padding: 0;
    }

    tbody th,
    td:last-child {
      width: 100%;
    }

    td[data-header]::before {
      content: attr(data-header);
      display: block;
      color: var(--text-tertiary);
      font-size: 0.75rem;
    }

    .plain-link {
      align-content: start;
      padding-top: 3px;
    }

    .button {
      flex: 1;
    }
  }
}
