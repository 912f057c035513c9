/** Someone with one click at a merchant of their own, at 5%. */
export async function shopperAt(backend, fields) {
  const merchant = await backend.merchant(fields);
  const employee = await backend.newEmployee();
  const ref = await employee.click(merchant);
  const operate = async (method, path, body) =>
    (await backend.asOperator(method, `/admin/${path}`, body)).body;
  return {
    ...{ merchant, employee, ref },
    /** Each line is "order[/line] amount status". */
    report(...lines) {
      const rows = lines.map(line => {
        const [id, amount, status] = line.split(' ');
        const [order_id, line_id = ''] = id.split('/');
        return { order_id, line_id, click_ref: ref, amount, status };
      });
      return backend.load('orders', rows);
    },
    /** Balance, pending and owed, also after the clock has moved. */
    points: async () =>
      Object.values((await operate('GET', `accounts?email=${employee.user.email}`)).points),
    waiting: async (queue, more = '') =>
      (await operate('GET', `${queue}?q=${merchant}&${more}`)).items,
  };
}
