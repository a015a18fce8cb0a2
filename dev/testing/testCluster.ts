// Two production processes on one Redis. Call inside a test, whose end releases everything.
import { onTestFinished } from "vitest"
import { connectAccount, createClassroom, type Classroom, type ConnectedAccount } from "./classroom"
import {
	findFreePort,
	spawnProcess,
	waitUntilListening,
	type ServerProcess,
	type SpawnedProcess,
} from "./serverProcess"
import { startTcpProxy, type TcpProxy } from "./tcpProxy"
import { createTestDeployment } from "./testDeployment"

interface ClusterProcess extends ServerProcess {
	/** Carries only this process's Redis connections. */
	redisProxy: TcpProxy
}

/** The classroom's accounts use `firstProcess`. */
export interface TestCluster extends Classroom {
	firstProcess: ClusterProcess
	secondProcess: ClusterProcess
	/** `student`, with the same token, on `secondProcess`. */
	remoteStudent: ConnectedAccount
	redis: SpawnedProcess
	/** Starts a new Redis on the same port, with further command-line `options`. */
	startRedis(...options: string[]): Promise<SpawnedProcess>
}

export async function startTestCluster(): Promise<TestCluster> {
	const redisAddress = { host: "127.0.0.1", port: await findFreePort() }

	async function startRedis(...options: string[]): Promise<SpawnedProcess> {
		const { host, port } = redisAddress
		const baseOptions = ["--bind", host, "--port", `${port}`, "--save", ""]
		const redis = spawnProcess("redis-server", [...baseOptions, ...options])
		if (redis.child.pid === undefined) {
			throw new Error("redis-server is not on PATH. Install Redis to run the cluster tests.")
		}
		onTestFinished(async () => void (await redis.stop("SIGKILL")))
		await waitUntilListening(redis, port)
		return redis
	}

	const redis = await startRedis()
	const deployment = await createTestDeployment()

	async function startClusterProcess(): Promise<ClusterProcess> {
		const redisProxy = await startTcpProxy(redisAddress)
		const REDIS_URL = `redis://127.0.0.1:${redisProxy.port}`
		return { ...(await deployment.startProcess({ REDIS_URL })), redisProxy }
	}

	const [firstProcess, secondProcess] = await Promise.all([
		startClusterProcess(),
		startClusterProcess(),
	])
	const classroom = await createClassroom(firstProcess)
	const remoteStudent = await connectAccount({ ...classroom.student, url: secondProcess.url })
	return { ...classroom, firstProcess, secondProcess, remoteStudent, redis, startRedis }
}
