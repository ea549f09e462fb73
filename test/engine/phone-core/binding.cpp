// Does for Node what the library's JSI host objects do for the phone: the same calls into the core, through the
// same event queue, with the same copies and narrowing casts.

#include <napi.h>

#include <audioapi/core/AudioParam.h>
#include <audioapi/core/effects/GainNode.h>
#include <audioapi/core/sources/AudioBufferSourceNode.h>
#include <audioapi/core/utils/AudioDecoding.h>
#include <audioapi/types/NodeOptions.h>

#include "stepped-context.h"

using Call = const Napi::CallbackInfo &;

template <typename T>
Napi::Value wrap(Napi::Env env, std::shared_ptr<T> object) {
  using Held = std::shared_ptr<T>;
  return Napi::External<Held>::New(env, new Held(std::move(object)), [](Napi::Env, Held *held) { delete held; });
}

template <typename T>
std::shared_ptr<T> unwrap(Napi::Value value) {
  return *value.As<Napi::External<std::shared_ptr<T>>>().Data();
}

double number(Napi::Value value) { return value.As<Napi::Number>().DoubleValue(); }

std::shared_ptr<AudioBufferSourceNode> unwrapSource(Napi::Value value) {
  return std::static_pointer_cast<AudioBufferSourceNode>(unwrap<AudioNode>(value));
}

/** The phone drops an event without a word when its queue is full. Here that fails the test. */
template <typename Target, typename Event>
void schedule(Call call, const Target &target, Event event) {
  if (!target->scheduleAudioEvent([event](BaseAudioContext &) { event(); })) {
    throw Napi::Error::New(call.Env(), "The phone would drop this call: its event queue is full.");
  }
}

size_t bytesOf(const AudioBuffer &buffer) { return buffer.getSize() * buffer.getNumberOfChannels() * sizeof(float); }

Napi::Value createContext(Call call) {
  auto context = std::make_shared<SteppedContext>(number(call[0]), std::make_shared<DueListeners>());
  context->initialize();
  auto result = Napi::Object::New(call.Env());
  result["context"] = wrap(call.Env(), context);
  result["destination"] = wrap<AudioNode>(call.Env(), context->getDestination());
  return result;
}

void setRunning(Call call) {
  auto context = unwrap<SteppedContext>(call[0]);
  context->processAudioEvents();
  context->setState(call[1].ToBoolean() ? ContextState::RUNNING : ContextState::SUSPENDED);
}

Napi::Value currentTime(Call call) {
  return Napi::Number::New(call.Env(), unwrap<SteppedContext>(call[0])->getCurrentTime());
}

/** Renders one block into two arrays, and returns the listeners that fell due. */
Napi::Value render(Call call) {
  auto context = unwrap<SteppedContext>(call[0]);
  context->getDestination()->renderAudio(context->block, RENDER_QUANTUM_SIZE);
  for (int channel = 0; channel < 2; channel++) {
    std::ranges::copy(context->block->getChannel(channel)->span(), call[1 + channel].As<Napi::Float32Array>().Data());
  }
  auto due = Napi::Array::New(call.Env());
  for (auto id : std::exchange(context->due->ids, {})) due[due.Length()] = static_cast<double>(id);
  return due;
}

/** The nodes that the core has not freed, and the bytes of their copies of buffers. */
Napi::Value held(Call call) {
  auto context = unwrap<SteppedContext>(call[0]);
  std::erase_if(context->nodes, [](auto &node) { return node.expired(); });
  size_t bytes = 0;
  for (auto &weak : context->copies) {
    if (auto copy = weak.lock()) bytes += bytesOf(*copy);
  }
  auto result = Napi::Object::New(call.Env());
  result["nodes"] = static_cast<double>(context->nodes.size());
  result["copiedBytes"] = static_cast<double>(bytes);
  return result;
}

Napi::Object describeNode(Call call, const std::shared_ptr<AudioNode> &node) {
  unwrap<SteppedContext>(call[0])->nodes.push_back(node);
  auto result = Napi::Object::New(call.Env());
  result["node"] = wrap(call.Env(), node);
  return result;
}

Napi::Value createGain(Call call) {
  GainOptions options;
  options.gain = number(call[1]);
  options.channelCount = number(call[2]);
  if (call[3].As<Napi::String>().Utf8Value() == "explicit") options.channelCountMode = ChannelCountMode::EXPLICIT;
  auto gain = unwrap<SteppedContext>(call[0])->createGain(options);
  auto result = describeNode(call, gain);
  result["gain"] = wrap(call.Env(), gain->getGainParam());
  return result;
}

Napi::Value createBufferSource(Call call) {
  auto source = unwrap<SteppedContext>(call[0])->createBufferSource(AudioBufferSourceOptions(BaseAudioBufferSourceOptions{}));
  auto result = describeNode(call, source);
  result["detune"] = wrap(call.Env(), source->getDetuneParam());
  result["playbackRate"] = wrap(call.Env(), source->getPlaybackRateParam());
  return result;
}

void connectNode(Call call) { unwrap<AudioNode>(call[0])->connect(unwrap<AudioNode>(call[1])); }

void disconnectNode(Call call) {
  auto node = unwrap<AudioNode>(call[0]);
  call[1].IsUndefined() ? node->disconnect() : node->disconnect(unwrap<AudioNode>(call[1]));
}

void connectParam(Call call) { unwrap<AudioNode>(call[0])->connect(unwrap<AudioParam>(call[1])); }

void disconnectParam(Call call) { unwrap<AudioNode>(call[0])->disconnect(unwrap<AudioParam>(call[1])); }

void setSourceBuffer(Call call) {
  auto context = unwrap<SteppedContext>(call[0]);
  auto source = unwrapSource(call[1]);
  auto copy = call[2].IsUndefined() ? nullptr : std::make_shared<AudioBuffer>(*unwrap<AudioBuffer>(call[2]));
  auto block = std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, copy ? copy->getNumberOfChannels() : 1, context->getSampleRate());
  context->copies.push_back(copy);
  schedule(call, source, [source, copy, block] { source->setBuffer(copy, block); });
}

void start(Call call) {
  auto source = unwrapSource(call[0]);
  double duration = call[3].IsUndefined() ? -1 : number(call[3]);
  schedule(call, source, [source, when = number(call[1]), offset = number(call[2]), duration] { source->start(when, offset, duration); });
}

void stop(Call call) {
  auto source = unwrapSource(call[0]);
  schedule(call, source, [source, when = number(call[1])] { source->stop(when); });
}

void setLoop(Call call) {
  auto source = unwrapSource(call[0]);
  schedule(call, source, [source, loop = call[1].ToBoolean().Value()] { source->setLoop(loop); });
}

template <void (AudioBufferSourceNode::*set)(double)>
void setLoopPoint(Call call) {
  auto source = unwrapSource(call[0]);
  schedule(call, source, [source, seconds = number(call[1])] { ((*source).*set)(seconds); });
}

void setLoopListener(Call call) { unwrapSource(call[0])->assignOnLoopEndedCallbackId(number(call[1])); }

Napi::Value getValue(Call call) { return Napi::Number::New(call.Env(), unwrap<AudioParam>(call[0])->getValue()); }

void setValue(Call call) {
  auto param = unwrap<AudioParam>(call[0]);
  schedule(call, param, [param, value = static_cast<float>(number(call[1]))] { param->setValue(value); });
}

template <void (AudioParam::*automate)(float, double)>
void automateParam(Call call) {
  auto param = unwrap<AudioParam>(call[0]);
  schedule(call, param, [param, value = static_cast<float>(number(call[1])), time = number(call[2])] { ((*param).*automate)(value, time); });
}

Napi::Value describeBuffer(Napi::Env env, const std::shared_ptr<AudioBuffer> &buffer) {
  auto result = Napi::Object::New(env);
  result["handle"] = wrap(env, buffer);
  result["length"] = static_cast<double>(buffer->getSize());
  result["duration"] = buffer->getDuration();
  result["sampleRate"] = buffer->getSampleRate();
  result["numberOfChannels"] = static_cast<double>(buffer->getNumberOfChannels());
  return result;
}

Napi::Value createBuffer(Call call) {
  return describeBuffer(call.Env(), std::make_shared<AudioBuffer>(number(call[1]), number(call[0]), number(call[2])));
}

/** Copies the path, as a phone does on the JavaScript thread, and returns the work that it leaves to another. */
Napi::Value decodingJob(Call call) {
  auto path = call[0].As<Napi::String>().Utf8Value();
  return Napi::Function::New(call.Env(), [path, sampleRate = number(call[1])](Call job) mutable {
    auto result = audiodecoding::decodeWithFilePath(std::exchange(path, {}), sampleRate);
    if (result.is_err()) throw Napi::Error::New(job.Env(), result.unwrap_err());
    return describeBuffer(job.Env(), result.unwrap());
  });
}

/** A channel's own memory, not a copy. */
Napi::Value channelMemory(Call call) {
  auto channel = unwrap<AudioBuffer>(call[0])->getSharedChannel(number(call[1]));
  return Napi::ArrayBuffer::New(call.Env(), channel->data(), channel->size(), [channel](Napi::Env, void *) {});
}

Napi::Object init(Napi::Env env, Napi::Object exports) {
  auto add = [&](const char *name, auto function) { exports[name] = Napi::Function::New(env, function); };
  add("createContext", createContext);
  add("setRunning", setRunning);
  add("currentTime", currentTime);
  add("render", render);
  add("held", held);
  add("createGain", createGain);
  add("createBufferSource", createBufferSource);
  add("connect", connectNode);
  add("disconnect", disconnectNode);
  add("connectParam", connectParam);
  add("disconnectParam", disconnectParam);
  add("setBuffer", setSourceBuffer);
  add("start", start);
  add("stop", stop);
  add("setLoop", setLoop);
  add("setLoopStart", setLoopPoint<&AudioBufferSourceNode::setLoopStart>);
  add("setLoopEnd", setLoopPoint<&AudioBufferSourceNode::setLoopEnd>);
  add("setLoopListener", setLoopListener);
  add("getValue", getValue);
  add("setValue", setValue);
  add("setValueAtTime", automateParam<&AudioParam::setValueAtTime>);
  add("linearRampToValueAtTime", automateParam<&AudioParam::linearRampToValueAtTime>);
  add("createBuffer", createBuffer);
  add("decodingJob", decodingJob);
  add("channelMemory", channelMemory);
  return exports;
}

NODE_API_MODULE(phone_core, init)
