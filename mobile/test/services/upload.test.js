import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import axios from 'axios';
import { pickPhoto } from '../../src/services/photoPicker';
import { photoForm } from '../../src/services/upload';
import { phone } from '../device';

test('a photo form sent by axios carries the file, and fails while offline', async () => {
  const bodies = [];
  const server = createServer(async (request, reply) => {
    bodies.push(await buffer(request));
    reply.writeHead(204, { connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { uri } = await pickPhoto();
  const send = async () =>
    axios.put(`http://127.0.0.1:${server.address().port}`, await photoForm(uri), {
      onUploadProgress: () => {},
    });

  await send();
  phone.setOnline(false);
  await expect(send()).rejects.toThrow();
  server.close();

  const [photo] = phone.files.values();
  expect(bodies.map((body) => body.includes(photo))).toEqual([true]);
});
